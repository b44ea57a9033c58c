export { AboutScreen } from "./ui/AboutScreen";
export { DeleteDataSheet } from "./ui/DeleteDataSheet";
export { PreferencesScreen } from "./ui/PreferencesScreen";
