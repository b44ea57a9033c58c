import { useMemo } from "react";

import { addSearchFields, listCommonFoods, searchFoods, useFoodCatalog } from "@/entities/food";
import { createDefaultItem, type ItemValues, useDiary, useRecentItems } from "@/entities/meal";
import { useLanguage } from "@/shared/lib/i18n";

const MAX_RESULT_COUNT = 50;
const MAX_RECENT_COUNT = 15;

export interface FoodSection {
  name: "recent" | "common" | "results" | "similar";
  /** Each food in the serving that its "+" adds. */
  items: ItemValues[];
}

/** Returns the matches for `query`, or the recent and common foods while it is empty. No section is empty. */
export function useFoodSections(query: string): FoodSection[] {
  const language = useLanguage();
  const diary = useDiary();
  const catalog = useFoodCatalog();
  const recentItems = useRecentItems(catalog, MAX_RECENT_COUNT);

  const foods = useMemo(
    () => [...catalog.listCustomFoods().customFoods.map(addSearchFields), ...catalog.getTableFoods()],
    [catalog],
  );
  const loggedFoodIds = useMemo(() => new Set(diary.readRecentItems().flatMap(item => item.foodId ?? [])), [diary]);

  function listSuggestions(): FoodSection[] {
    const commonFoods = listCommonFoods(catalog.getTableFoods(), language).filter(
      food => !recentItems.some(item => item.foodId === food.id),
    );
    return [
      { name: "recent", items: recentItems },
      { name: "common", items: commonFoods.map(createDefaultItem) },
    ];
  }

  function listResults(): FoodSection[] {
    const result = searchFoods(foods, query, { language, loggedFoodIds, limit: MAX_RESULT_COUNT });
    return [{ name: result.isApproximate ? "similar" : "results", items: result.foods.map(createDefaultItem) }];
  }

  return (query === "" ? listSuggestions() : listResults()).filter(section => section.items.length > 0);
}
