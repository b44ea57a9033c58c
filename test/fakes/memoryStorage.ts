import type { KeyValueStorage } from "@/shared/services/types";

export function createMemoryStorage(initialValues: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: key => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: key => void values.delete(key),
    getAllKeys: () => [...values.keys()],
    erase: () => values.clear(),
  };
}
