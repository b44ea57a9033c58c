import type { Language } from "@/shared/lib/i18n/language";

import type { Food } from "./food";

export const STAPLE_COMMONNESS = 5;

/** Returns the staples of the US or Korea, in the order of Food Search's "common foods" list. */
export function listCommonFoods(foods: Food[], language: Language): Food[] {
  if (language === "ko") return foods.filter(food => food.commonnessKr === STAPLE_COMMONNESS);
  return foods
    .filter(food => food.commonnessUs === STAPLE_COMMONNESS)
    .sort((first, second) => second.reportCount - first.reportCount);
}
