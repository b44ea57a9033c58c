import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PhotoViewerScreen } from "@/features/meal-detail";

export default function PhotoRoute(): ReactNode {
  const { mealId } = useLocalSearchParams<{ mealId: string }>();
  return <PhotoViewerScreen mealId={mealId} />;
}
