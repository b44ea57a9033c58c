import type { Services } from "@/shared/services";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createBrowserPhotoStorage } from "./browserPhotoStorage";

/**
 * Makes browser text behave as on a phone: Korean wraps between words, text has React Native's flex defaults, and
 * inputs draw their own focus border.
 */
const PHONE_TEXT_CSS = `
  body { word-break: keep-all; }
  :where([dir]) { min-width: 0; flex-shrink: 0; }
  input, textarea { outline: none; }
`;

/** Returns replacements for the device services that have no browser version. */
export async function createBrowserStandIns(databaseName: string): Promise<Partial<Services>> {
  document.head.append(Object.assign(document.createElement("style"), { textContent: PHONE_TEXT_CSS }));
  return {
    photoStorage: await createBrowserPhotoStorage(databaseName),
    DateTimePicker: BrowserDateTimePicker,
    openSystemSettings: async () => alert("On a phone, this opens the app's page in the system settings."),
  };
}
