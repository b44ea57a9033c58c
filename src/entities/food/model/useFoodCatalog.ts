import { type StoreApi, useStore } from "zustand";

import { createRequiredContext } from "@/shared/lib/createRequiredContext";

import type { FoodCatalog } from "./catalogStore";

const [CatalogStoreContext, useCatalogStore] = createRequiredContext<StoreApi<FoodCatalog>>("CatalogStoreContext");

export { CatalogStoreContext };

/** The returned object changes identity after each change to a custom food, so it serves as a memo dependency. */
export function useFoodCatalog(): FoodCatalog {
  return useStore(useCatalogStore());
}
