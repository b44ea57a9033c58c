import { subDays } from "date-fns/subDays";

import { createStores } from "@/app/stores";
import { NUTRITION_LIMITS } from "@/entities/food/model/nutritionInput";
import { createManualItem, createNewDraft, MAX_ITEM_COUNT, MAX_NOTE_LENGTH, type Meal } from "@/entities/meal";
import { getMealKey } from "@/entities/meal/storage/mealRecords";
import { createTimestamp } from "@/shared/lib/dates";
import type { Language } from "@/shared/lib/i18n";
import type { Services } from "@/shared/services";

const PHRASES = {
  en: "Grandmother’s slow-cooked sweet rice with chestnuts and honey ",
  ko: "할머니가 밤과 대추와 꿀을 넣고 오래 쪄서 만든 약밥 ",
};

/** Writes the longest text and the largest values that the app accepts, and one unreadable meal. */
export async function writeWorstCaseDiary(services: Services, language: Language): Promise<void> {
  const { catalogStore, diaryStore } = createStores(services);
  const phrase = PHRASES[language];
  const spacedFood = { ...NUTRITION_LIMITS, name: "".padEnd(NUTRITION_LIMITS.name, phrase) };
  const unspacedFood = { ...NUTRITION_LIMITS, name: "".padEnd(NUTRITION_LIMITS.name, phrase.replace(/\P{L}/gu, "")) };

  function saveMeal(daysBack: number, foods: (typeof spacedFood)[]): Meal {
    const draft = createNewDraft(services.createId);
    return diaryStore.getState().saveMeal({
      ...draft,
      eatenAt: createTimestamp(subDays(new Date(), daysBack)),
      note: "".padEnd(MAX_NOTE_LENGTH, phrase),
      items: foods.map(food => ({ ...createManualItem(food), id: services.createId(), mealId: draft.mealId })),
    });
  }

  catalogStore.getState().saveCustomFood(spacedFood);
  catalogStore.getState().saveCustomFood(unspacedFood);
  saveMeal(2, [spacedFood]);
  saveMeal(1, [unspacedFood, spacedFood]);
  saveMeal(
    0,
    Array.from({ length: MAX_ITEM_COUNT }, (_, index) => (index % 2 === 0 ? spacedFood : unspacedFood)),
  );

  const unreadableMeal = saveMeal(1, [spacedFood]);
  services.keyValueStorage.set(getMealKey(unreadableMeal.id), "{");
}
