import { randomUUID } from "node:crypto";

import { createStores } from "@/app/stores";
import { RICE_FIXTURE } from "@test/builders";
import { createMemoryPhotoStorage } from "@test/fakes/memoryPhotoStorage";
import { createMemoryStorage } from "@test/fakes/memoryStorage";

import type { MealDraft } from "../../model/meal";

export const WRITE_ERROR = new Error("injected write failure");

export function throwWriteError(): never {
  throw WRITE_ERROR;
}

export function createStoreServices(storedValues: Record<string, string> = {}) {
  return {
    keyValueStorage: createMemoryStorage(storedValues),
    photoStorage: createMemoryPhotoStorage(),
    createId: randomUUID,
    loadFoodTable: () => [RICE_FIXTURE],
  };
}

/** Starts the stores as the app does. A second call with the same `services` is a restart. */
export function launchStores(services = createStoreServices()) {
  const stores = createStores(services);
  stores.deleteOrphanedPhotos();
  const { draftStore } = stores;
  let unsubscribeEditor: (() => void) | undefined;

  return {
    ...stores,
    services,
    storage: services.keyValueStorage,
    photoStorage: services.photoStorage,
    diary: stores.diaryStore.getState(),
    getDraft: draftStore.getState,

    /** Opens `draft` as the editor does, with a snapshot after each change. */
    openEditor(draft: MealDraft, mode: "new" | "edit") {
      unsubscribeEditor?.();
      unsubscribeEditor = draftStore.subscribe(state => state.writeSnapshot(draft));
      draftStore.getState().openDraft(draft, mode);
    },

    /** Attaches a new temporary file, and returns the draft's `photoUri`. */
    async attachNewPhoto() {
      await draftStore.getState().attachPhoto(services.photoStorage.createTemporaryFile());
      return draftStore.getState().photoUri;
    },
  };
}
