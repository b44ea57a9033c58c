import { createTimestamp, getTimestampDay } from "@/shared/lib/dates";

import { type Meal, type MealDraft, mealSchema } from "./meal";
import { countExcessNoteCharacters, isInFuture, MAX_ITEM_COUNT, MAX_NOTE_LENGTH, resolveMealType } from "./mealRules";
import { calculateMealTotals } from "./totals";

/** Returns a draft at the current time, with copies of the items of `repeatedMeal` if given. */
export function createNewDraft(createId: () => string, repeatedMeal?: Meal): MealDraft {
  const mealId = createId();
  const items = repeatedMeal?.items.map(item => ({ ...item, id: createId(), mealId })) ?? [];
  return { mealId, mealType: null, eatenAt: createTimestamp(new Date()), note: "", photoUri: null, items };
}

export function createEditDraft({ id, mealType, eatenAt, note, photoUri, items }: Meal): MealDraft {
  return { mealId: id, mealType, eatenAt, note: note ?? "", photoUri, items };
}

/** Returns the record to store for `draft`, which replaces `savedMeal` if given. Throws when `draft` breaks a rule. */
export function buildMeal(draft: MealDraft, savedMeal?: Meal): Meal {
  const { mealId, eatenAt, items, photoUri } = draft;
  if (items.length < 1 || items.length > MAX_ITEM_COUNT) {
    throw new RangeError(`items must hold between 1 and ${MAX_ITEM_COUNT} items, received ${items.length}`);
  }
  if (countExcessNoteCharacters(draft.note) > 0) {
    throw new RangeError(`note must have at most ${MAX_NOTE_LENGTH} characters`);
  }
  if (eatenAt !== savedMeal?.eatenAt && isInFuture(eatenAt)) {
    throw new RangeError(`eatenAt must not be in the future, received ${eatenAt}`);
  }

  const updatedAt = new Date().toISOString();
  // A record that fails the schema would be saved, but never read back.
  return mealSchema.parse({
    id: mealId,
    localDay: getTimestampDay(eatenAt),
    eatenAt,
    mealType: resolveMealType(draft),
    note: draft.note.trim() || null,
    photoUri,
    ...calculateMealTotals(items),
    createdAt: savedMeal?.createdAt ?? updatedAt,
    updatedAt,
    items,
  });
}
