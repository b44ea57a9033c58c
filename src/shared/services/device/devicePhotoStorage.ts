import { Directory, File, Paths } from "expo-file-system";

import { PHOTO_DIRECTORY, type PhotoStorage } from "../types";
import { encodePhoto } from "./encodePhoto";

/** The cache directories of expo-camera, expo-image-picker and expo-image-manipulator. */
const TEMPORARY_DIRECTORIES = ["Camera", "ImagePicker", "ImageManipulator"];

/** Deleting a missing path throws. */
function deleteIfPresent(target: File | Directory): void {
  if (target.exists) target.delete();
}

/** Stores photos under the document directory, or under its subdirectory `rootSegments`. */
export function createDevicePhotoStorage(...rootSegments: string[]): PhotoStorage {
  const getFile = (photoUri: string): File => new File(Paths.document, ...rootSegments, photoUri);
  const getDirectory = (): Directory => new Directory(Paths.document, ...rootSegments, PHOTO_DIRECTORY);
  const deleteTemporaryFile = (uri: string): void => deleteIfPresent(new File(uri));

  return {
    async importPhoto(sourceUri, photoUri) {
      const encodedUri = await encodePhoto(sourceUri);
      try {
        getDirectory().create({ idempotent: true, intermediates: true });
        await new File(encodedUri).move(getFile(photoUri));
      } finally {
        deleteTemporaryFile(encodedUri);
      }
    },
    resolveUri(photoUri) {
      const file = getFile(photoUri);
      return file.exists ? file.uri : null;
    },
    deletePhoto: photoUri => deleteIfPresent(getFile(photoUri)),
    deleteAllPhotos: () => deleteIfPresent(getDirectory()),
    deleteTemporaryFile,
    deleteAllTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORIES) deleteIfPresent(new Directory(Paths.cache, name));
    },
  };
}
