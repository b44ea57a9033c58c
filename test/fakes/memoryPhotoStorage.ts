import type { PhotoStorage } from "@/shared/services/types";

export interface MemoryPhotoStorage extends PhotoStorage {
  documentDirectory: string;
  photoUris: Set<string>;
  temporaryUris: Set<string>;
  /** Simulates the camera or the library picker writing a file to the cache. */
  createTemporaryFile: () => string;
}

export function createMemoryPhotoStorage(): MemoryPhotoStorage {
  let fileCount = 0;
  const storage: MemoryPhotoStorage = {
    documentDirectory: "file:///documents",
    photoUris: new Set(),
    temporaryUris: new Set(),
    createTemporaryFile() {
      fileCount += 1;
      const uri = `file:///cache/${fileCount}.jpg`;
      storage.temporaryUris.add(uri);
      return uri;
    },
    async importPhoto(sourceUri, photoUri) {
      if (!storage.temporaryUris.has(sourceUri)) throw new Error(`sourceUri ${sourceUri} does not exist`);
      storage.photoUris.add(photoUri);
    },
    resolveUri: photoUri => (storage.photoUris.has(photoUri) ? `${storage.documentDirectory}/${photoUri}` : null),
    deletePhoto: photoUri => void storage.photoUris.delete(photoUri),
    deleteAllPhotos: () => storage.photoUris.clear(),
    deleteTemporaryFile: uri => void storage.temporaryUris.delete(uri),
    deleteAllTemporaryFiles: () => storage.temporaryUris.clear(),
  };
  return storage;
}
