import { createRecordStore } from "@/shared/lib/storage";
import { createMemoryStorage } from "@test/fakes/memoryStorage";

import { createPreferenceStore } from "../preferenceStore";

const DEFAULT_SETTINGS = { language: "system", disclaimerAcceptedAt: null };
const ACCEPTED_AT = "2026-10-01T09:00:00.000Z";

function openStore(storage) {
  return createPreferenceStore(createRecordStore(storage));
}

describe("preference store", () => {
  it("starts with the system language and the disclaimer not accepted", () => {
    expect(openStore(createMemoryStorage()).getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it("keeps both settings across a restart", () => {
    const storage = createMemoryStorage();
    const { acceptDisclaimer, setLanguage } = openStore(storage).getState();

    acceptDisclaimer();
    setLanguage("ko");

    const { settings } = openStore(storage).getState();
    expect(settings).toEqual({ language: "ko", disclaimerAcceptedAt: new Date().toISOString() });
  });

  it("throws and keeps its settings when the write fails", () => {
    const storage = createMemoryStorage();
    const store = openStore(storage);
    jest.spyOn(storage, "set").mockImplementation(() => {
      throw new Error("storage is full");
    });

    expect(() => store.getState().setLanguage("ko")).toThrow("storage is full");
    expect(store.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it.each(['{"language":"k', "null", "[]"])("uses the defaults when the record is %j", settings => {
    expect(openStore(createMemoryStorage({ settings })).getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it.each(["language", "disclaimerAcceptedAt"])("resets only %s when it is invalid", field => {
    const validSettings = { language: "ko", disclaimerAcceptedAt: ACCEPTED_AT };
    const storage = createMemoryStorage({ settings: JSON.stringify({ ...validSettings, [field]: "invalid" }) });

    expect(openStore(storage).getState().settings).toEqual({ ...validSettings, [field]: DEFAULT_SETTINGS[field] });
  });
});
