import { WRITE_ERROR } from "./testContext";

export interface Fault {
  /** A "write error" fails one write. A "crash" also fails every later write, until `recoverFromCrash`. */
  kind: "write error" | "crash";
  /** Counts the storage and file writes together, from 0. */
  writeIndex: number;
}

/** Wraps every write of `services`. Without a `fault`, it only counts them. */
export function injectFault(services, fault?: Fault) {
  const { keyValueStorage, photoStorage } = services;
  let writeCount = 0;
  let hasCrashed = false;

  function guardWrite(write) {
    return (...parameters) => {
      if (hasCrashed) throw WRITE_ERROR;
      if (writeCount++ === fault?.writeIndex) {
        hasCrashed = fault.kind === "crash";
        throw WRITE_ERROR;
      }
      return write(...parameters);
    };
  }

  return {
    services: {
      ...services,
      keyValueStorage: {
        ...keyValueStorage,
        set: guardWrite(keyValueStorage.set),
        remove: guardWrite(keyValueStorage.remove),
      },
      photoStorage: {
        ...photoStorage,
        // As on a phone, an import is three writes, so it can fail after the photo file exists.
        async importPhoto(sourceUri: string, photoUri: string) {
          const encodedUri = guardWrite(photoStorage.createTemporaryFile)();
          await guardWrite(photoStorage.importPhoto)(sourceUri, photoUri);
          guardWrite(photoStorage.deleteTemporaryFile)(encodedUri);
        },
        deletePhoto: guardWrite(photoStorage.deletePhoto),
        deleteTemporaryFile: guardWrite(photoStorage.deleteTemporaryFile),
        deleteAllTemporaryFiles: guardWrite(photoStorage.deleteAllTemporaryFiles),
      },
    },
    getWriteCount: () => writeCount,
    hasCrashed: () => hasCrashed,
    recoverFromCrash() {
      hasCrashed = false;
    },
  };
}
