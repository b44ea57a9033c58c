import { z } from "zod";

import type { RecordStore } from "@/shared/lib/storage";

import { getFoodKey } from "../model/itemValues";
import { type ItemValues, itemValuesSchema, type MealItem } from "../model/meal";

const RECENT_FOODS_KEY = "recentFoods";
const MAX_RECENT_COUNT = 60;

const recentItemsSchema = z.array(itemValuesSchema);

/** Returns the last serving of each recently logged food, newest first. */
export function readRecentItems(records: RecordStore): ItemValues[] {
  return records.read(RECENT_FOODS_KEY, recentItemsSchema).value ?? [];
}

export function addRecentItems(records: RecordStore, items: MealItem[]): void {
  const newItems = items.map(({ id: _id, mealId: _mealId, ...values }) => values);
  const itemsByFood = new Map<string, ItemValues>();
  for (const item of [...newItems, ...readRecentItems(records)]) {
    if (!itemsByFood.has(getFoodKey(item))) itemsByFood.set(getFoodKey(item), item);
  }
  records.write(RECENT_FOODS_KEY, [...itemsByFood.values()].slice(0, MAX_RECENT_COUNT));
}
