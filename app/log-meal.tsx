import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { SingleInstanceRoute } from "@/app/SingleInstanceRoute";
import { EditMealScreen, NewMealScreen } from "@/features/meal-editor";

/** There is one draft, so a link neither opens a second editor nor changes the parameters of the open one. */
export default function LogMealRoute(): ReactNode {
  const params = useLocalSearchParams<{ mealId?: string; repeatMealId?: string }>();
  const [{ mealId, repeatMealId }] = useState(params);
  return (
    <SingleInstanceRoute>
      {mealId ? <EditMealScreen mealId={mealId} /> : <NewMealScreen repeatMealId={repeatMealId} />}
    </SingleInstanceRoute>
  );
}
