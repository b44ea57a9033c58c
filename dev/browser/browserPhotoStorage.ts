import { clear, createStore, del, entries, set } from "idb-keyval";

import type { PhotoStorage } from "@/shared/services";
import { encodePhoto } from "@/shared/services/device/encodePhoto";

/** Keeps photos in IndexedDB, because expo-file-system has no browser version. */
export async function createBrowserPhotoStorage(databaseName: string): Promise<PhotoStorage> {
  const store = createStore(databaseName, "photos");
  const storedPhotos = await entries<string, Blob>(store);
  const objectUrls = new Map(storedPhotos.map(([photoUri, blob]) => [photoUri, URL.createObjectURL(blob)]));

  return {
    async importPhoto(sourceUri, photoUri) {
      const response = await fetch(await encodePhoto(sourceUri));
      const blob = await response.blob();
      await set(photoUri, blob, store);
      objectUrls.set(photoUri, URL.createObjectURL(blob));
    },
    resolveUri: photoUri => objectUrls.get(photoUri) ?? null,
    deletePhoto(photoUri) {
      objectUrls.delete(photoUri);
      void del(photoUri, store);
    },
    deleteAllPhotos() {
      objectUrls.clear();
      void clear(store);
    },
    deleteTemporaryFile: uri => URL.revokeObjectURL(uri),
    // Object URLs do not outlive the page.
    deleteAllTemporaryFiles: () => undefined,
  };
}
