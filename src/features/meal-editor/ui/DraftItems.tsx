import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFoodCatalog } from "@/entities/food";
import { calculateMealTotals, ItemRow, MAX_ITEM_COUNT, type MealItem, useDraft, useItemText } from "@/entities/meal";
import {
  AnimatedListItem,
  AppText,
  Button,
  FILL_ROW,
  IconButton,
  Notice,
  playSelectionHaptic,
  Row,
  Section,
  Separator,
  spacing,
  useSingleTap,
} from "@/shared/ui";

/** Memoized, so that typing in the editor's form does not render the list again. */
export const DraftItems = memo(function DraftItems(): ReactNode {
  const { t } = useTranslation();
  const { formatItemName } = useItemText();
  const catalog = useFoodCatalog();
  const items = useDraft(draft => draft.items);
  const removeItem = useDraft(draft => draft.removeItem);
  const { glycemicLoad } = calculateMealTotals(items);
  const isFull = items.length >= MAX_ITEM_COUNT;

  const handleRemove = useSingleTap((item: MealItem) => {
    playSelectionHaptic();
    removeItem(item.id);
  });

  function openItem({ id: itemId, foodId }: MealItem): void {
    if (foodId && catalog.findFood(foodId)) router.navigate({ pathname: "/serving", params: { foodId, itemId } });
    else router.navigate({ pathname: "/manual-item", params: { itemId } });
  }

  return (
    <Section
      icon="restaurant-outline"
      title={t("meal.foods")}
      caption={items.length > 0 ? t("nutrient.loadEstimate") : undefined}
    >
      <View>
        {items.length === 0 && (
          <AppText size="label" color="secondaryText">
            {t("editor.noItems")}
          </AppText>
        )}
        {items.map((item, index) => (
          <AnimatedListItem key={item.id}>
            {index > 0 && <Separator />}
            <View style={styles.item}>
              <View style={styles.values}>
                <ItemRow item={item} mealLoad={glycemicLoad} onPress={() => openItem(item)} />
              </View>
              <IconButton
                icon="close-circle"
                size={20}
                color="secondaryText"
                label={t("editor.removeItem", { name: formatItemName(item) })}
                onPress={() => handleRemove(item)}
              />
            </View>
          </AnimatedListItem>
        ))}
      </View>
      {isFull && <Notice message={t("validation.mealFull", { max: MAX_ITEM_COUNT })} />}
      <Row>
        <Button
          isCompact
          variant={items.length === 0 ? "primary" : "secondary"}
          icon="search"
          label={t("editor.addFromDatabase")}
          disabled={isFull}
          style={FILL_ROW}
          onPress={() => router.navigate("/food-search")}
        />
        <Button
          isCompact
          variant="secondary"
          icon="create-outline"
          label={t("editor.addManually")}
          disabled={isFull}
          style={FILL_ROW}
          onPress={() => router.navigate("/manual-item")}
        />
      </Row>
    </Section>
  );
});

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  values: { flex: 1 },
});
