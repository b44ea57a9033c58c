import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditMealScreen, NewMealScreen } from "@/features/meal-editor";

export default function LogMealRoute(): ReactNode {
  const { mealId, repeatMealId } = useLocalSearchParams<{ mealId?: string; repeatMealId?: string }>();
  return mealId ? <EditMealScreen mealId={mealId} /> : <NewMealScreen repeatMealId={repeatMealId} />;
}
