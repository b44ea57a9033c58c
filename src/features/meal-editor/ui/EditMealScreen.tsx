import { type ReactNode, useState } from "react";

import { createEditDraft, useDiary } from "@/entities/meal";
import { NotFoundScreen } from "@/shared/ui";

import { MealEditor } from "./MealEditor";

export function EditMealScreen({ mealId }: { mealId: string }): ReactNode {
  const diary = useDiary();
  const [initialDraft] = useState(() => {
    const meal = diary.findMeal(mealId);
    return meal && createEditDraft(meal);
  });

  return initialDraft ? <MealEditor initialDraft={initialDraft} mode="edit" /> : <NotFoundScreen subject="meal" />;
}
