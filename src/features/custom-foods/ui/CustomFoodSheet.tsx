import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NutritionFields, useFoodCatalog, useNutritionForm } from "@/entities/food";
import { DEFAULT_GI, TypedLoadPreview } from "@/entities/meal";
import { useDiscardGuard } from "@/shared/lib/navigation";
import { AppText, Button, DiscardDialog, playSuccessHaptic, Sheet, useAttemptWrite } from "@/shared/ui";

/** Edits the custom food `foodId`, or creates one. */
export function CustomFoodSheet({ foodId }: { foodId?: string }): ReactNode {
  const { t } = useTranslation();
  const catalog = useFoodCatalog();
  const attemptWrite = useAttemptWrite();
  const food = foodId ? catalog.findCustomFood(foodId) : undefined;
  const { form, values, loadValues, hasChanges } = useNutritionForm(() =>
    food ? { name: food.name, carbsG: food.carbsPerServing, kcal: food.kcalPerServing, gi: food.gi } : {},
  );
  const guard = useDiscardGuard(hasChanges);

  function saveFood(): void {
    if (!values) return;
    attemptWrite(() => {
      guard.commitAndClose({ commit: () => catalog.saveCustomFood(values, food) });
      playSuccessHaptic();
    });
  }

  return (
    <Sheet
      title={t(food ? "customFoods.editTitle" : "customFoods.newTitle")}
      summary={<TypedLoadPreview values={loadValues} />}
      footer={<Button label={t("common.save")} disabled={!values} onPress={saveFood} />}
    >
      <AppText size="label" color="secondaryText">
        {t(food ? "customFoods.editNote" : "customFoods.newNote")}
      </AppText>
      <NutritionFields form={form} defaultGi={DEFAULT_GI} />
      <DiscardDialog guard={guard} />
    </Sheet>
  );
}
