import { createMMKV } from "react-native-mmkv";

import type { KeyValueStorage } from "../types";

/** Larger than one memory page, which is 4 KB or 16 KB depending on the phone. */
const PADDING_LENGTH = 32 * 1024;

export function createMmkvStorage(id: string): KeyValueStorage {
  // The default strategy discards every key when one byte of the file is corrupt.
  const mmkv = createMMKV({ id, recoveryStrategy: "recover-on-error" });

  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // Unlike `set`, `remove` does not throw: it returns false for a failed write, as for a missing key.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Failed to remove key "${key}"`);
    },
    getAllKeys: () => mmkv.getAllKeys(),
    erase() {
      // `clearAll` leaves the old text of the file's first page on disk, so padding overwrites it.
      mmkv.clearAll();
      mmkv.set("padding", "0".repeat(PADDING_LENGTH));
      mmkv.clearAll();
    },
  };
}
