import { useStore } from "@tanstack/react-form";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDiary, useDraft, useDraftStore } from "@/entities/meal";
import { useDateFormats } from "@/shared/lib/i18n";
import type { CloseOptions } from "@/shared/lib/navigation";
import { useToday } from "@/shared/lib/today";
import { Button, Notice, playSuccessHaptic, useShowToast } from "@/shared/ui";

import type { MealForm } from "../model/useMealForm";

interface SaveMealButtonProps {
  form: MealForm;
  isPhotoPending: boolean;
  closeScreen: (options: CloseOptions) => void;
}

export function SaveMealButton({ form, isPhotoPending, closeScreen }: SaveMealButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormats();
  const today = useToday();
  const showToast = useShowToast();
  const diary = useDiary();
  const draftStore = useDraftStore();
  const hasItems = useDraft(draft => draft.items.length > 0);
  const isFormValid = useStore(form.store, state => state.isValid);
  const [hasFailed, setHasFailed] = useState(false);

  function saveMeal(): void {
    const { mealId, items, photoUri } = draftStore.getState();
    const { localDay } = diary.saveMeal({ ...form.state.values, mealId, items, photoUri });
    playSuccessHaptic();
    showToast(localDay === today ? t("editor.saved") : t("editor.savedOnDay", { day: formatRelativeDay(localDay) }));
  }

  function handlePress(): void {
    // After "Log again", the detail screen below still shows the earlier meal.
    const parentRoute = draftStore.getState().mode === "new" ? "meal/[id]" : undefined;
    try {
      closeScreen({ commit: saveMeal, parentRoute });
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      {hasFailed && <Notice tone="error" message={t("editor.saveFailed")} />}
      <Button label={t("common.save")} disabled={!hasItems || !isFormValid || isPhotoPending} onPress={handlePress} />
    </>
  );
}
