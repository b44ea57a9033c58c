import { type StoreApi, useStore } from "zustand";

import { createRequiredContext } from "@/shared/lib/createRequiredContext";

import type { PreferenceState } from "./preferenceStore";

const [PreferenceStoreContext, usePreferenceStore] =
  createRequiredContext<StoreApi<PreferenceState>>("PreferenceStoreContext");

export { PreferenceStoreContext };

export function usePreferences(): PreferenceState {
  return useStore(usePreferenceStore());
}
