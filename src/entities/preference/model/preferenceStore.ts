import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { LANGUAGE_PREFERENCES, type LanguagePreference } from "@/shared/lib/i18n/language";
import type { RecordStore } from "@/shared/lib/storage";

const SETTINGS_KEY = "settings";

// One invalid field falls back to its default without resetting the other.
const settingsSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES).catch("system"),
  disclaimerAcceptedAt: z.iso.datetime({ offset: true }).nullable().catch(null),
});

type Settings = z.infer<typeof settingsSchema>;

/** Each action throws, changing nothing, when the write fails. */
export interface PreferenceState {
  settings: Settings;
  setLanguage: (language: LanguagePreference) => void;
  acceptDisclaimer: () => void;
}

export function createPreferenceStore(records: RecordStore): StoreApi<PreferenceState> {
  return createStore<PreferenceState>((set, get) => {
    function updateSettings(changes: Partial<Settings>): void {
      const settings = { ...get().settings, ...changes };
      records.write(SETTINGS_KEY, settings);
      set({ settings });
    }

    return {
      settings: records.read(SETTINGS_KEY, settingsSchema).value ?? settingsSchema.parse({}),
      setLanguage: language => updateSettings({ language }),
      acceptDisclaimer: () => updateSettings({ disclaimerAcceptedAt: new Date().toISOString() }),
    };
  });
}
