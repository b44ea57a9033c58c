import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { NutritionFields, type NutritionValues, useFoodCatalog, useNutritionForm } from "@/entities/food";
import {
  createDefaultItem,
  createManualItem,
  DEFAULT_GI,
  type ItemValues,
  TypedLoadPreview,
  useDiary,
  useDraftStore,
  useItemText,
  usePutItem,
} from "@/entities/meal";
import { useDiscardGuard } from "@/shared/lib/navigation";
import { Button, DiscardDialog, playSelectionHaptic, Sheet, SwitchRow, useAttemptWrite } from "@/shared/ui";

interface ManualItemSheetProps {
  /** The name typed in Food Search. A recent manual item of that name supplies the other values. */
  initialName?: string;
  /** The draft item to change. */
  itemId?: string;
}

export function ManualItemSheet({ initialName, itemId }: ManualItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatItemName } = useItemText();
  const catalog = useFoodCatalog();
  const diary = useDiary();
  const draftStore = useDraftStore();
  const putItem = usePutItem();
  const attemptWrite = useAttemptWrite();
  const [changedItem] = useState(() => draftStore.getState().items.find(({ id }) => id === itemId));

  function findRecentItem(): ItemValues | undefined {
    return diary.readRecentItems().find(({ sourceType, name }) => sourceType === "manual" && name === initialName);
  }

  const { form, values, loadValues, hasChanges } = useNutritionForm(() => {
    const item = changedItem ?? findRecentItem();
    return item
      ? { ...item, name: formatItemName(item), gi: item.giIsDefault ? null : item.gi }
      : { name: initialName };
  });
  const [savesCustomFood, setSavesCustomFood] = useState(false);
  const guard = useDiscardGuard(hasChanges || savesCustomFood);

  function storeItem(validValues: NutritionValues): void {
    putItem(
      savesCustomFood ? createDefaultItem(catalog.saveCustomFood(validValues)) : createManualItem(validValues),
      changedItem?.id,
    );
    playSelectionHaptic();
  }

  function handleSubmit(): void {
    if (!values) return;
    attemptWrite(() => guard.commitAndClose({ parentRoute: "food-search", commit: () => storeItem(values) }));
  }

  return (
    <Sheet
      title={t(changedItem ? "manualItem.changeTitle" : "editor.addManually")}
      summary={<TypedLoadPreview values={loadValues} />}
      footer={
        <Button label={t(changedItem ? "common.update" : "common.add")} disabled={!values} onPress={handleSubmit} />
      }
    >
      <NutritionFields form={form} defaultGi={DEFAULT_GI} />
      <SwitchRow label={t("manualItem.saveAsCustom")} isOn={savesCustomFood} onChange={setSavesCustomFood} />
      <DiscardDialog guard={guard} />
    </Sheet>
  );
}
