import { createMMKV } from "react-native-mmkv";

import { createMmkvStorage } from "../mmkvStorage";

// Under Jest, the library returns its own in-memory instance.
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV) }));

const LARGEST_PAGE_SIZE = 16 * 1024;

function createTestContext() {
  const storage = createMmkvStorage("diary");
  storage.set("meal", "rice");
  return { storage, mmkv: jest.mocked(createMMKV).mock.results.at(-1).value };
}

describe("createMmkvStorage", () => {
  it("asks MMKV to recover a corrupt file", () => {
    createMmkvStorage("diary");

    expect(createMMKV).toHaveBeenLastCalledWith({ id: "diary", recoveryStrategy: "recover-on-error" });
  });

  it("removes a key", () => {
    const { storage } = createTestContext();

    storage.remove("meal");

    expect(storage.getString("meal")).toBeUndefined();
  });

  it("ignores the removal of a missing key", () => {
    const { storage } = createTestContext();

    expect(() => storage.remove("missing")).not.toThrow();
  });

  it("throws when MMKV fails to remove a key", () => {
    const { storage, mmkv } = createTestContext();
    jest.spyOn(mmkv, "remove").mockReturnValue(false);

    expect(() => storage.remove("meal")).toThrow('Failed to remove key "meal"');
  });

  it("leaves no key after erasing", () => {
    const { storage } = createTestContext();

    storage.erase();

    expect(storage.getAllKeys()).toEqual([]);
  });

  it("overwrites more than one memory page when erasing", () => {
    const { storage, mmkv } = createTestContext();
    const setSpy = jest.spyOn(mmkv, "set");

    storage.erase();

    const [, padding] = setSpy.mock.lastCall;
    expect(padding.length).toBeGreaterThan(LARGEST_PAGE_SIZE);
  });
});
