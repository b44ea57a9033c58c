import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { CatalogStoreContext } from "@/entities/food";
import { MealStoresContext } from "@/entities/meal";
import { PreferenceStoreContext } from "@/entities/preference";
import { createRequiredContext } from "@/shared/lib/createRequiredContext";
import { useServices } from "@/shared/services";

import { createStores } from "./stores";

const [DeleteAllDataContext, useDeleteAllData] = createRequiredContext<() => void>("DeleteAllDataContext");

export { useDeleteAllData };

export function StoreProviders({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [stores, setStores] = useState(() => createStores(services));

  useEffect(() => stores.deleteOrphanedPhotos(), [stores]);

  function deleteAllData(): void {
    // Photos are deleted first: if that throws, the records are intact and the user can retry.
    services.photoStorage.deleteAllPhotos();
    services.keyValueStorage.erase();
    setStores(createStores(services));
  }

  return (
    <PreferenceStoreContext value={stores.preferenceStore}>
      <CatalogStoreContext value={stores.catalogStore}>
        <MealStoresContext value={stores}>
          <DeleteAllDataContext value={deleteAllData}>{children}</DeleteAllDataContext>
        </MealStoresContext>
      </CatalogStoreContext>
    </PreferenceStoreContext>
  );
}
