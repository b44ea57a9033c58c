import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireDraft } from "@/app/RequireDraft";
import { ServingPickerSheet } from "@/features/serving-picker";

export default function ServingRoute(): ReactNode {
  const { foodId, itemId } = useLocalSearchParams<{ foodId: string; itemId?: string }>();
  return (
    <RequireDraft>
      <ServingPickerSheet foodId={foodId} itemId={itemId} />
    </RequireDraft>
  );
}
