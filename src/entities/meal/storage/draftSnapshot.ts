import { type RecordResult, type RecordStore, runBestEffort } from "@/shared/lib/storage";

import { type MealDraft, mealDraftSchema } from "../model/meal";
import { getMealKey } from "./mealRecords";

const SNAPSHOT_KEY = "mealDraft";

/** Returns the new meal that was being entered when the app last ended. */
export function readDraftSnapshot(records: RecordStore): RecordResult<MealDraft> {
  const result = records.read(SNAPSHOT_KEY, mealDraftSchema);
  // The app can end between saving the meal and removing its snapshot.
  const isSaved = result.value && records.readText(getMealKey(result.value.mealId)) !== undefined;
  return isSaved ? { status: "missing" } : result;
}

export function removeDraftSnapshot(records: RecordStore): void {
  runBestEffort(() => records.remove(SNAPSHOT_KEY));
}

/** Removes a snapshot left over from saving `mealId`, which would be restored once that meal is deleted. May throw. */
export function removeStaleSnapshot(records: RecordStore, mealId: string): void {
  if (records.read(SNAPSHOT_KEY, mealDraftSchema).value?.mealId === mealId) records.remove(SNAPSHOT_KEY);
}

/** Stores `draft`, or removes the snapshot when `draft` has no item, photo or note. */
export function writeDraftSnapshot(records: RecordStore, draft: MealDraft): void {
  const isBlank = draft.items.length === 0 && draft.photoUri === null && draft.note.trim() === "";
  if (isBlank) removeDraftSnapshot(records);
  else runBestEffort(() => records.write(SNAPSHOT_KEY, draft));
}
