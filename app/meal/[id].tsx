import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MealDetailScreen } from "@/features/meal-detail";

export default function MealDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MealDetailScreen mealId={id} />;
}
