import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { CloseOptions } from "@/shared/lib/navigation";
import { Button, Dialog, useAttemptWrite, useShowToast } from "@/shared/ui";

import { useDiary } from "../state/hooks";

interface DeleteMealButtonProps {
  mealId: string;
  closeScreen: (options: CloseOptions) => void;
  isCollapsible?: boolean;
}

/** Asks for confirmation, deletes the meal and closes the screens that show it. */
export function DeleteMealButton({ mealId, closeScreen, isCollapsible }: DeleteMealButtonProps): ReactNode {
  const { t } = useTranslation();
  const diary = useDiary();
  const showToast = useShowToast();
  const attemptWrite = useAttemptWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteMeal(): void {
    setIsConfirming(false);
    attemptWrite(() => {
      closeScreen({ parentRoute: "meal/[id]", commit: () => diary.deleteMeal(mealId) });
      showToast(t("meal.deleted"));
    });
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t("common.delete")}
        isCollapsible={isCollapsible}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t("meal.deleteTitle")}
          message={t("meal.deleteMessage")}
          confirmLabel={t("meal.deleteConfirm")}
          onConfirm={deleteMeal}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
