import type { StoreApi } from "zustand/vanilla";

import { createCatalogStore, type FoodCatalog } from "@/entities/food/model/catalogStore";
import { createMealStores, type MealStores } from "@/entities/meal/state/mealStores";
import { createPreferenceStore, type PreferenceState } from "@/entities/preference/model/preferenceStore";
import { createRecordStore } from "@/shared/lib/storage";
import type { Services } from "@/shared/services/types";

export type StoreServices = Pick<Services, "keyValueStorage" | "photoStorage" | "createId" | "loadFoodTable">;

export interface Stores extends MealStores {
  catalogStore: StoreApi<FoodCatalog>;
  preferenceStore: StoreApi<PreferenceState>;
}

/** Creates all in-memory state. It imports no React Native module, so scripts can run it under Node. */
export function createStores(services: StoreServices): Stores {
  const records = createRecordStore(services.keyValueStorage);
  return {
    ...createMealStores(records, services),
    catalogStore: createCatalogStore(records, services),
    preferenceStore: createPreferenceStore(records),
  };
}
