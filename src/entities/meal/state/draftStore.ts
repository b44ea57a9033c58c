import { createStore, type StoreApi } from "zustand/vanilla";

import { type RecordStore, runBestEffort } from "@/shared/lib/storage";
import type { Services } from "@/shared/services/types";

import type { ItemValues, MealDetails, MealDraft, MealItem } from "../model/meal";
import { MAX_ITEM_COUNT } from "../model/mealRules";
import { readDraftSnapshot, removeDraftSnapshot, writeDraftSnapshot } from "../storage/draftSnapshot";
import { createPhotoUri, type PhotoTracker } from "../storage/photoTracker";

interface DraftContent {
  mode: "closed" | "new" | "edit";
  mealId: string;
  items: MealItem[];
  photoUri: string | null;
  /** The file that is being written, and will replace `photoUri`. */
  pendingPhotoUri: string | null;
  hasPhotoFailed: boolean;
}

/** The items and photo of the meal in the editor, shared with the screens that add to it. */
export interface DraftState extends DraftContent {
  openDraft: (draft: MealDraft, mode: "new" | "edit") => void;
  /** Ends the draft, saved or discarded. Its photo is deleted unless a saved meal uses it. */
  closeDraft: () => void;
  readSnapshot: () => MealDraft | undefined;
  /** Stores a new meal so that it can be restored after a restart. Does nothing for an edit. */
  writeSnapshot: (details: MealDetails) => void;
  /** Returns false, and adds nothing, when the meal is full. */
  addItem: (values: ItemValues) => boolean;
  replaceItem: (itemId: string, values: ItemValues) => void;
  removeItem: (itemId: string) => void;
  attachPhoto: (temporaryUri: string) => Promise<void>;
  removePhoto: () => void;
}

const CLOSED_DRAFT: DraftContent = {
  mode: "closed",
  mealId: "",
  items: [],
  photoUri: null,
  pendingPhotoUri: null,
  hasPhotoFailed: false,
};

export function createDraftStore(
  records: RecordStore,
  photoTracker: PhotoTracker,
  { photoStorage, createId }: Pick<Services, "photoStorage" | "createId">,
): StoreApi<DraftState> {
  return createStore<DraftState>((set, get) => {
    function createItem(values: ItemValues): MealItem {
      return { ...values, id: createId(), mealId: get().mealId };
    }

    function replacePhoto(photoUri: string | null): void {
      const previousUri = get().photoUri;
      set({ photoUri, pendingPhotoUri: null, hasPhotoFailed: false });
      if (previousUri) photoTracker.releasePhoto(previousUri);
    }

    return {
      ...CLOSED_DRAFT,

      openDraft({ mealId, items, photoUri }, mode) {
        const snapshot = get().readSnapshot();
        if (mode === "new" && snapshot && snapshot.mealId !== mealId) {
          removeDraftSnapshot(records);
          if (snapshot.photoUri) photoTracker.releasePhoto(snapshot.photoUri);
        }
        set({ ...CLOSED_DRAFT, mode, mealId, items, photoUri });
      },

      closeDraft() {
        const { mode, photoUri } = get();
        set(CLOSED_DRAFT);
        if (mode === "new") removeDraftSnapshot(records);
        if (photoUri) photoTracker.releasePhoto(photoUri);
      },

      readSnapshot: () => readDraftSnapshot(records).value,

      writeSnapshot(details) {
        const { mode, mealId, items, photoUri } = get();
        if (mode === "new") writeDraftSnapshot(records, { ...details, mealId, items, photoUri });
      },

      addItem(values) {
        if (get().items.length >= MAX_ITEM_COUNT) return false;
        set({ items: [...get().items, createItem(values)] });
        return true;
      },

      replaceItem: (itemId, values) =>
        set({ items: get().items.map(item => (item.id === itemId ? createItem(values) : item)) }),

      removeItem: itemId => set({ items: get().items.filter(item => item.id !== itemId) }),

      async attachPhoto(temporaryUri) {
        const photoUri = createPhotoUri(get().mealId, createId());
        // False once the user has picked another photo, removed this one or left the editor.
        const isPending = (): boolean => get().pendingPhotoUri === photoUri;
        set({ pendingPhotoUri: photoUri, hasPhotoFailed: false });
        try {
          photoTracker.trackPhoto(photoUri);
          await photoStorage.importPhoto(temporaryUri, photoUri);
          if (isPending()) replacePhoto(photoUri);
        } catch {
          if (isPending()) set({ pendingPhotoUri: null, hasPhotoFailed: true });
        }
        if (get().photoUri !== photoUri) photoTracker.releasePhoto(photoUri);
        runBestEffort(() => photoStorage.deleteTemporaryFile(temporaryUri));
      },

      removePhoto: () => replacePhoto(null),
    };
  });
}
