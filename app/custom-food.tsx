import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CustomFoodSheet } from "@/features/custom-foods";

export default function CustomFoodRoute(): ReactNode {
  const { foodId } = useLocalSearchParams<{ foodId?: string }>();
  return <CustomFoodSheet foodId={foodId} />;
}
