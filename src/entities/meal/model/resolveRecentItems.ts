import { type FoodValues, recalculateItem } from "./itemValues";
import type { ItemValues } from "./meal";

export interface FoodLookup {
  findFood: (foodId: string) => FoodValues | undefined;
}

/** Returns up to `maxCount` of `recentItems` with their foods' current values, leaving out deleted foods. */
export function resolveRecentItems(recentItems: ItemValues[], catalog: FoodLookup, maxCount: number): ItemValues[] {
  const resolvedItems: ItemValues[] = [];
  for (const item of recentItems) {
    if (resolvedItems.length === maxCount) break;
    const food = item.foodId && catalog.findFood(item.foodId);
    if (food) resolvedItems.push(recalculateItem(item, food));
    else if (item.sourceType === "manual") resolvedItems.push(item);
  }
  return resolvedItems;
}
