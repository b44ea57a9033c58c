import { createStore, type StoreApi } from "zustand/vanilla";

import type { RecordStore } from "@/shared/lib/storage";
import type { Services } from "@/shared/services/types";

import { type CustomFood, customFoodSchema } from "./customFood";
import type { Food } from "./food";
import { createTableLoader } from "./foodTable";
import type { NutritionValues } from "./nutritionInput";

const CUSTOM_FOOD_KEY_PREFIX = "customFood:";

/** The bundled foods and the user's own. */
export interface FoodCatalog {
  getTableFoods: () => Food[];
  /** Newest first. */
  listCustomFoods: () => { customFoods: CustomFood[]; unreadableCount: number };
  findFood: (foodId: string) => Food | CustomFood | undefined;
  findCustomFood: (foodId: string) => CustomFood | undefined;
  /** Creates a food, or changes `savedFood`. Throws when the write fails. */
  saveCustomFood: (values: NutritionValues, savedFood?: CustomFood) => CustomFood;
  deleteCustomFood: (foodId: string) => void;
}

/** Holds no custom foods: each write replaces the state object, which makes its subscribers read from storage again. */
export function createCatalogStore(
  records: RecordStore,
  { loadFoodTable, createId }: Pick<Services, "loadFoodTable" | "createId">,
): StoreApi<FoodCatalog> {
  const getTableFoods = createTableLoader(loadFoodTable);

  function findCustomFood(foodId: string): CustomFood | undefined {
    return records.read(CUSTOM_FOOD_KEY_PREFIX + foodId, customFoodSchema).value;
  }

  return createStore<FoodCatalog>(set => ({
    getTableFoods,
    findCustomFood,
    findFood: foodId => findCustomFood(foodId) ?? getTableFoods().find(food => food.id === foodId),

    listCustomFoods() {
      const foodIds = records.listIds(CUSTOM_FOOD_KEY_PREFIX);
      const customFoods = foodIds
        .flatMap(foodId => findCustomFood(foodId) ?? [])
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
      return { customFoods, unreadableCount: foodIds.length - customFoods.length };
    },

    saveCustomFood({ name, carbsG, kcal, gi }, savedFood) {
      const food: CustomFood = {
        id: savedFood?.id ?? createId(),
        name,
        carbsPerServing: carbsG,
        kcalPerServing: kcal,
        gi,
        servingLabel: "1 serving",
        createdAt: savedFood?.createdAt ?? new Date().toISOString(),
      };
      records.write(CUSTOM_FOOD_KEY_PREFIX + food.id, food);
      set({});
      return food;
    },

    deleteCustomFood(foodId) {
      records.remove(CUSTOM_FOOD_KEY_PREFIX + foodId);
      set({});
    },
  }));
}
