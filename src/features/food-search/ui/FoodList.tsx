import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { useFoodCatalog } from "@/entities/food";
import { type ItemValues, MAX_ITEM_COUNT, useDraft } from "@/entities/meal";
import { truncateName } from "@/shared/lib/text";
import { Button, EmptyState, ScrollContent, Section, spacing, useShowToast } from "@/shared/ui";

import { type FoodSection, useFoodSections } from "../model/useFoodSections";
import { FoodRow } from "./FoodRow";

const SECTION_ICONS = {
  recent: "refresh",
  common: "star-outline",
  results: "list",
  similar: "help-circle-outline",
} as const;

/** A section's heading, or a food. */
type ListRow = FoodSection["name"] | ItemValues;

export function FoodList({ query, onAdd }: { query: string; onAdd: (item: ItemValues) => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isMealFull = useDraft(draft => draft.items.length >= MAX_ITEM_COUNT);
  const hasTableFoods = useFoodCatalog().getTableFoods().length > 0;
  const list = useRef<FlatList<ListRow>>(null);
  const sections = useFoodSections(query);
  const rows = sections.flatMap<ListRow>(section => [section.name, ...section.items]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function openSheet(pathname: "/serving" | "/manual-item", params: Record<string, string>): void {
    if (isMealFull) {
      showToast(t("validation.mealFull", { max: MAX_ITEM_COUNT }), "error");
      return;
    }
    router.navigate({ pathname, params });
  }

  function openFood(item: ItemValues): void {
    const { foodId, name } = item;
    const isRecent = sections.some(section => section.name === "recent" && section.items.includes(item));
    if (foodId) openSheet("/serving", isRecent ? { foodId, serving: "recent" } : { foodId });
    else openSheet("/manual-item", { name });
  }

  const manualButton = (
    <Button
      isCompact
      variant={rows.length > 0 ? "secondary" : "primary"}
      icon="create-outline"
      label={query ? t("search.enterNameManually", { name: truncateName(query) }) : t("search.enterManually")}
      onPress={() => openSheet("/manual-item", { name: query })}
    />
  );

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="search"
          title={t("search.noMatch")}
          body={t(hasTableFoods ? "search.noMatchBody" : "search.unreadableTableBody")}
        >
          {manualButton}
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <FlatList
      ref={list}
      data={rows}
      // Each keystroke replaces the foods, so rows are reused by position and few are rendered beyond the visible ones.
      keyExtractor={(_row, index) => String(index)}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item: row }) =>
        typeof row === "string" ? (
          <View style={styles.heading}>
            <Section icon={SECTION_ICONS[row]} title={t(`search.${row}`)} caption={t("nutrient.loadEstimate")} />
          </View>
        ) : (
          <FoodRow item={row} query={query} onOpen={openFood} onAdd={onAdd} />
        )
      }
      ListFooterComponent={<View style={styles.footer}>{manualButton}</View>}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  footer: { padding: spacing.lg },
});
