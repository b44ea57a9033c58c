import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireDraft } from "@/app/RequireDraft";
import { ServingPickerSheet } from "@/features/serving-picker";

export default function ServingRoute(): ReactNode {
  const { foodId, itemId, serving } = useLocalSearchParams<{ foodId: string; itemId?: string; serving?: "recent" }>();
  return (
    <RequireDraft>
      <ServingPickerSheet foodId={foodId} itemId={itemId} usesRecentServing={serving === "recent"} />
    </RequireDraft>
  );
}
