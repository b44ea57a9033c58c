import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type StoreApi, useStore } from "zustand";

import { createRequiredContext } from "@/shared/lib/createRequiredContext";
import type { LocalDay } from "@/shared/lib/dates";
import { useShowToast } from "@/shared/ui";

import type { ItemValues, Meal } from "../model/meal";
import { MAX_ITEM_COUNT } from "../model/mealRules";
import { type FoodLookup, resolveRecentItems } from "../model/resolveRecentItems";
import type { DiaryDay } from "../model/totals";
import type { MealRepository } from "../storage/mealRepository";
import type { DraftState } from "./draftStore";
import type { MealStores } from "./mealStores";

const [MealStoresContext, useMealStores] = createRequiredContext<MealStores>("MealStoresContext");

export { MealStoresContext };

/** The returned object changes identity after each save or deletion, so it serves as a memo dependency. */
export function useDiary(): MealRepository {
  return useStore(useMealStores().diaryStore);
}

export function useMeal(mealId: string): Meal | undefined {
  const diary = useDiary();
  return useMemo(() => diary.findMeal(mealId), [diary, mealId]);
}

export function useDay(localDay: LocalDay): DiaryDay {
  const diary = useDiary();
  return useMemo(() => diary.readDay(localDay), [diary, localDay]);
}

export function useWeek(lastDay: LocalDay): DiaryDay[] {
  const diary = useDiary();
  return useMemo(() => diary.readWeek(lastDay), [diary, lastDay]);
}

export function useRecentItems(catalog: FoodLookup, maxCount: number): ItemValues[] {
  const diary = useDiary();
  return useMemo(() => resolveRecentItems(diary.readRecentItems(), catalog, maxCount), [diary, catalog, maxCount]);
}

export function useDraftStore(): StoreApi<DraftState> {
  return useMealStores().draftStore;
}

export function useDraft<Value>(selector: (draft: DraftState) => Value): Value {
  return useStore(useDraftStore(), selector);
}

/** Returns a function that adds an item to the draft or replaces one. It returns false, with a toast, if the meal is full. */
export function usePutItem(): (values: ItemValues, replacedItemId?: string) => boolean {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const draftStore = useDraftStore();

  return (values, replacedItemId) => {
    if (replacedItemId) {
      draftStore.getState().replaceItem(replacedItemId, values);
      return true;
    }
    const isAdded = draftStore.getState().addItem(values);
    if (!isAdded) showToast(t("validation.mealFull", { max: MAX_ITEM_COUNT }), "error");
    return isAdded;
  };
}
