import { type ReactNode, useState } from "react";

import { createNewDraft, useDiary, useDraftStore } from "@/entities/meal";
import { useServices } from "@/shared/services";

import { MealEditor } from "./MealEditor";

/** Starts from the items of the meal `repeatMealId`, else from an unfinished meal, else empty. */
export function NewMealScreen({ repeatMealId }: { repeatMealId?: string }): ReactNode {
  const { createId } = useServices();
  const diary = useDiary();
  const draftStore = useDraftStore();

  const [{ initialDraft, isRestored }, setEditorState] = useState(() => {
    const repeatedMeal = repeatMealId ? diary.findMeal(repeatMealId) : undefined;
    const snapshot = repeatedMeal ? undefined : draftStore.getState().readSnapshot();
    return { initialDraft: snapshot ?? createNewDraft(createId, repeatedMeal), isRestored: snapshot !== undefined };
  });

  function resetDraft(): void {
    setEditorState({ initialDraft: createNewDraft(createId), isRestored: false });
  }

  return (
    <MealEditor
      key={initialDraft.mealId}
      initialDraft={initialDraft}
      mode="new"
      onStartOver={isRestored ? resetDraft : undefined}
    />
  );
}
