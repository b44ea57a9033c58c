import type { RecordResult, RecordStore } from "@/shared/lib/storage";

import { type Meal, mealSchema } from "../model/meal";

export const MEAL_KEY_PREFIX = "meal:";

export function getMealKey(mealId: string): string {
  return MEAL_KEY_PREFIX + mealId;
}

export function readMealRecord(records: RecordStore, mealId: string): RecordResult<Meal> {
  return records.read(getMealKey(mealId), mealSchema);
}
