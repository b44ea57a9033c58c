import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useFoodCatalog } from "@/entities/food";
import {
  getFoodKey,
  type ItemValues,
  useDraft,
  useDraftStore,
  useItemText,
  usePutItem,
  useRecentItems,
} from "@/entities/meal";
import { Chip, Section, spacing, useScaledViewport } from "@/shared/ui";

const MAX_CHIP_COUNT = 30;
const MAX_CHIP_WIDTH = 280;

/** Alternates `items` between two rows, so that more of the newest are visible without scrolling. */
function splitIntoRows(items: ItemValues[]): ItemValues[][] {
  if (items.length <= 2) return [items];
  return [0, 1].map(rowIndex => items.filter((_, index) => index % 2 === rowIndex));
}

function includesFood(items: ItemValues[], item: ItemValues): boolean {
  return items.map(getFoodKey).includes(getFoodKey(item));
}

export function RecentFoods(): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useScaledViewport();
  const { formatItemName, formatServing } = useItemText();
  const draftStore = useDraftStore();
  const putItem = usePutItem();
  const recentItems = useRecentItems(useFoodCatalog(), MAX_CHIP_COUNT);
  const draftItems = useDraft(draft => draft.items);

  function addItem(item: ItemValues): void {
    // The second tap of a double tap can arrive before the chip renders as disabled.
    if (!includesFood(draftStore.getState().items, item)) putItem(item);
  }

  function renderChip(item: ItemValues): ReactNode {
    const isAdded = includesFood(draftItems, item);
    return (
      <Chip
        key={getFoodKey(item)}
        icon={isAdded ? "checkmark" : "add"}
        label={formatItemName(item)}
        detail={formatServing(item)}
        aria-label={`${t("search.addFood", { name: formatItemName(item) })}, ${formatServing(item)}`}
        isSelected={isAdded}
        disabled={isAdded}
        style={{ maxWidth: MAX_CHIP_WIDTH * fontScale }}
        onPress={() => addItem(item)}
      />
    );
  }

  if (recentItems.length === 0) return null;

  return (
    <Section icon="refresh" title={t("search.recent")}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {splitIntoRows(recentItems).map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(renderChip)}
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { flexDirection: "row", gap: spacing.sm },
  chips: { flexDirection: "column", gap: spacing.sm, paddingHorizontal: spacing.lg },
});
