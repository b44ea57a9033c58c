export { PreferenceStoreContext, usePreferences } from "./model/usePreferences";
