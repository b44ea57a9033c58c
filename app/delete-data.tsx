import type { ReactNode } from "react";

import { useDeleteAllData } from "@/app/StoreProviders";
import { DeleteDataSheet } from "@/features/preferences";

export default function DeleteDataRoute(): ReactNode {
  const deleteAllData = useDeleteAllData();
  return <DeleteDataSheet onDelete={deleteAllData} />;
}
