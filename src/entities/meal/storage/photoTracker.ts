import { z } from "zod";

import { type RecordStore, runBestEffort } from "@/shared/lib/storage";
import { PHOTO_DIRECTORY, type PhotoStorage } from "@/shared/services/types";

import { readDraftSnapshot } from "./draftSnapshot";
import { readMealRecord } from "./mealRecords";

const TRACKED_PHOTOS_KEY = "trackedPhotos";

const photoUrisSchema = z.array(z.string());

/**
 * Keeps a stored list of the photo files that may belong to no meal. A file is added before it is created or
 * detached from its meal, so start-up finds the files orphaned by a crash without listing the photo directory.
 */
export interface PhotoTracker {
  /** Throws when the list cannot be written. */
  trackPhoto: (photoUri: string) => void;
  /** Deletes the file unless its meal or the draft snapshot uses it. Never throws: after a failure it stays tracked. */
  releasePhoto: (photoUri: string) => void;
  listTrackedPhotos: () => string[];
}

export function createPhotoUri(mealId: string, photoId: string): string {
  return `${PHOTO_DIRECTORY}/${mealId}_${photoId}.jpg`;
}

function getPhotoMealId(photoUri: string): string {
  return photoUri.slice(`${PHOTO_DIRECTORY}/`.length, photoUri.indexOf("_"));
}

export function createPhotoTracker(records: RecordStore, photoStorage: PhotoStorage): PhotoTracker {
  function listTrackedPhotos(): string[] {
    return records.read(TRACKED_PHOTOS_KEY, photoUrisSchema).value ?? [];
  }

  function listOtherPhotos(photoUri: string): string[] {
    return listTrackedPhotos().filter(trackedUri => trackedUri !== photoUri);
  }

  function isPhotoInUse(photoUri: string): boolean {
    const { status, value: meal } = readMealRecord(records, getPhotoMealId(photoUri));
    // An unreadable record may refer to the file.
    return status === "unreadable" || meal?.photoUri === photoUri;
  }

  return {
    listTrackedPhotos,
    trackPhoto: photoUri => records.write(TRACKED_PHOTOS_KEY, [...listOtherPhotos(photoUri), photoUri]),
    releasePhoto: photoUri =>
      runBestEffort(() => {
        // The snapshot's file stays tracked, because no meal owns it yet.
        if (readDraftSnapshot(records).value?.photoUri === photoUri) return;
        if (!isPhotoInUse(photoUri)) photoStorage.deletePhoto(photoUri);
        records.write(TRACKED_PHOTOS_KEY, listOtherPhotos(photoUri));
      }),
  };
}
