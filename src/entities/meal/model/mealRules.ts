import { countCharacters } from "@/shared/lib/text";
import { getClockTime, type Timestamp } from "@/shared/lib/dates";

import type { MealDetails, MealType } from "./meal";

export const MAX_ITEM_COUNT = 30;
export const MAX_NOTE_LENGTH = 500;
export const MAX_GRAMS = 2000;

const FUTURE_TOLERANCE_MS = 5 * 60 * 1000;

export function isValidWeight(grams: number): boolean {
  return grams > 0 && grams <= MAX_GRAMS;
}

export function isInFuture(eatenAt: Timestamp): boolean {
  return Date.parse(eatenAt) - Date.now() > FUTURE_TOLERANCE_MS;
}

/** Returns by how many characters `note` exceeds the limit, or 0. */
export function countExcessNoteCharacters(note: string): number {
  return Math.max(0, countCharacters(note.trim()) - MAX_NOTE_LENGTH);
}

/** Returns the picked type, or else the default for the wall-clock time. */
export function resolveMealType({ mealType, eatenAt }: Pick<MealDetails, "mealType" | "eatenAt">): MealType {
  if (mealType) return mealType;
  const clockTime = getClockTime(eatenAt);
  if (clockTime < "10:30") return "breakfast";
  if (clockTime < "15:00") return "lunch";
  if (clockTime < "21:00") return "dinner";
  return "snack";
}
