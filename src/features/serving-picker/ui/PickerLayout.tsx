import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  calculateMealTotals,
  type ItemValues,
  LoadPreview,
  type MealItem,
  TotalsRow,
  useDraft,
  usePutItem,
} from "@/entities/meal";
import { useCloseScreen } from "@/shared/lib/navigation";
import { AppText, Button, playSelectionHaptic, Sheet } from "@/shared/ui";

type PickerLayoutProps = PropsWithChildren<{
  title: string;
  giText: string;
  sourceText: string;
  /** The food in the chosen serving; undefined while the amount is invalid. */
  item: ItemValues | undefined;
  changedItem: MealItem | undefined;
}>;

/** The sheet around the amount controls: the food's basis, the live figures and the Add button. */
export function PickerLayout({ title, giText, sourceText, item, changedItem, children }: PickerLayoutProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const putItem = usePutItem();
  const otherItems = useDraft(draft => draft.items).filter(({ id }) => id !== changedItem?.id);

  function submitItem(): void {
    if (!item) return;
    playSelectionHaptic();
    closeScreen({ parentRoute: "food-search", commit: () => putItem(item, changedItem?.id) });
  }

  return (
    <Sheet
      title={title}
      summary={
        <LoadPreview
          label={t("serving.mealEstimate")}
          totals={item ? calculateMealTotals([...otherItems, item]) : null}
        />
      }
      footer={<Button label={t(changedItem ? "common.update" : "common.add")} disabled={!item} onPress={submitItem} />}
    >
      <AppText size="label" color="secondaryText">
        {giText}
      </AppText>
      {children}
      <TotalsRow variant="tiles" totals={item ? calculateMealTotals([item]) : null} />
      <AppText size="caption" color="secondaryText">
        {sourceText}
      </AppText>
    </Sheet>
  );
}
