import type { ZodType } from "zod";

import type { KeyValueStorage } from "../../services/types";

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = "schemaVersion";

export type RecordResult<Value> =
  { status: "found"; value: Value } | { status: "missing" | "unreadable"; value?: undefined };

/** JSON records over key-value storage. Every call is synchronous, and a failed write throws. */
export interface RecordStore {
  /** True for data with a newer schema version, on which `write` and `remove` throw. */
  isReadOnly: () => boolean;
  read: <Value>(key: string, schema: ZodType<Value>) => RecordResult<Value>;
  readText: (key: string) => string | undefined;
  write: (key: string, value: unknown) => void;
  remove: (key: string) => void;
  /** Returns the rest of each key that starts with `prefix`. Visits every key, so its cost grows with the diary. */
  listIds: (prefix: string) => string[];
}

/** Whether a later release wrote `storage`, in which case this one must not change it. */
export function hasNewerSchema(storage: KeyValueStorage): boolean {
  return Number(storage.getString(SCHEMA_VERSION_KEY)) > SCHEMA_VERSION;
}

export function createRecordStore(storage: KeyValueStorage): RecordStore {
  function assertWritable(key: string): void {
    if (hasNewerSchema(storage)) {
      throw new Error(`key ${key} is read-only: the stored ${SCHEMA_VERSION_KEY} is greater than ${SCHEMA_VERSION}`);
    }
  }

  return {
    isReadOnly: () => hasNewerSchema(storage),
    read(key, schema) {
      const text = storage.getString(key);
      if (text === undefined) return { status: "missing" };
      try {
        return { status: "found", value: schema.parse(JSON.parse(text)) };
      } catch {
        return { status: "unreadable" };
      }
    },
    readText: key => storage.getString(key),
    write(key, value) {
      assertWritable(key);
      if (storage.getString(SCHEMA_VERSION_KEY) === undefined) storage.set(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
      storage.set(key, JSON.stringify(value));
    },
    remove(key) {
      assertWritable(key);
      storage.remove(key);
    },
    listIds: prefix =>
      storage
        .getAllKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
