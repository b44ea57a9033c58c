import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { getFoodKey, type ItemValues } from "@/entities/meal";
import { Button, EmptyState, ScrollContent, Section, spacing } from "@/shared/ui";

import { type FoodSection, useFoodSections } from "../model/useFoodSections";
import { FoodRow } from "./FoodRow";

const SECTION_ICONS = { recent: "refresh", common: "star-outline", results: "list" } as const;

/** A section's heading, or a food. */
type ListRow = FoodSection["name"] | ItemValues;

function openSheet(pathname: "/serving" | "/manual-item", params: Record<string, string>): void {
  Keyboard.dismiss();
  router.navigate({ pathname, params });
}

function openFood({ foodId, name }: ItemValues): void {
  if (foodId) openSheet("/serving", { foodId });
  else openSheet("/manual-item", { name });
}

export function FoodList({ query, onAdd }: { query: string; onAdd: (item: ItemValues) => void }): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<ListRow>>(null);
  const rows = useFoodSections(query).flatMap<ListRow>(section => [section.name, ...section.items]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const manualButton = (
    <Button
      isCompact
      variant={rows.length > 0 ? "secondary" : "primary"}
      icon="create-outline"
      label={query ? t("search.enterNameManually", { name: query }) : t("search.enterManually")}
      onPress={() => openSheet("/manual-item", { name: query })}
    />
  );

  if (rows.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon="search" title={t("search.noMatch")} body={t("search.noMatchBody")}>
          {manualButton}
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      extraData={query}
      keyExtractor={row => (typeof row === "string" ? row : getFoodKey(row))}
      getItemType={row => typeof row}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default the list would follow the former first row to its new position.
      maintainVisibleContentPosition={{ disabled: true }}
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
