import type { StoreApi } from "zustand/vanilla";

import { type RecordStore, runBestEffort } from "@/shared/lib/storage";
import type { Services } from "@/shared/services/types";

import { readDraftSnapshot } from "../storage/draftSnapshot";
import { createMealRepository, type MealRepository } from "../storage/mealRepository";
import { createPhotoTracker } from "../storage/photoTracker";
import { createDiaryStore } from "./diaryStore";
import { createDraftStore, type DraftState } from "./draftStore";

export interface MealStores {
  diaryStore: StoreApi<MealRepository>;
  draftStore: StoreApi<DraftState>;
  /** Deletes the photo files that an earlier launch left without a meal or draft. Runs once, at start-up. */
  deleteOrphanedPhotos: () => void;
}

export function createMealStores(
  records: RecordStore,
  services: Pick<Services, "photoStorage" | "createId">,
): MealStores {
  const photoTracker = createPhotoTracker(records, services.photoStorage);

  return {
    diaryStore: createDiaryStore(createMealRepository(records, photoTracker)),
    draftStore: createDraftStore(records, photoTracker, services),
    deleteOrphanedPhotos() {
      runBestEffort(() => services.photoStorage.deleteAllTemporaryFiles());
      // Records of a newer schema, or an unreadable snapshot, may refer to any tracked file.
      if (records.isReadOnly() || readDraftSnapshot(records).status === "unreadable") return;
      for (const photoUri of photoTracker.listTrackedPhotos()) photoTracker.releasePhoto(photoUri);
    },
  };
}
