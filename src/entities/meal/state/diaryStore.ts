import { createStore, type StoreApi } from "zustand/vanilla";

import type { MealRepository } from "../storage/mealRepository";

/** Holds no meals: each write replaces the state object, which makes its subscribers read from storage again. */
export function createDiaryStore(repository: MealRepository): StoreApi<MealRepository> {
  return createStore<MealRepository>(set => ({
    ...repository,
    saveMeal(draft) {
      const meal = repository.saveMeal(draft);
      set({});
      return meal;
    },
    deleteMeal(mealId) {
      repository.deleteMeal(mealId);
      set({});
    },
  }));
}
