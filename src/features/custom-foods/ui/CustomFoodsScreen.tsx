import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { type CustomFood, useFoodCatalog } from "@/entities/food";
import {
  Button,
  Dialog,
  EmptyState,
  Notice,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollContent,
  spacing,
  useAttemptWrite,
} from "@/shared/ui";

import { CustomFoodRow } from "./CustomFoodRow";

export function CustomFoodsScreen(): ReactNode {
  const { t } = useTranslation();
  const catalog = useFoodCatalog();
  const attemptWrite = useAttemptWrite();
  const { customFoods, unreadableCount } = useMemo(() => catalog.listCustomFoods(), [catalog]);
  const [foodToDelete, setFoodToDelete] = useState<CustomFood | null>(null);

  function deleteFood(food: CustomFood): void {
    setFoodToDelete(null);
    attemptWrite(() => catalog.deleteCustomFood(food.id));
  }

  return (
    <Screen>
      <ScreenHeader title={t("customFoods.title")} />
      {unreadableCount > 0 && (
        <View style={styles.padded}>
          <Notice tone="error" message={t("customFoods.unreadable", { count: unreadableCount })} />
        </View>
      )}
      {customFoods.length > 0 ? (
        <FlatList
          data={customFoods}
          keyExtractor={food => food.id}
          contentContainerStyle={styles.padded}
          renderItem={({ item: food }) => <CustomFoodRow food={food} onDelete={() => setFoodToDelete(food)} />}
        />
      ) : (
        <ScrollContent>
          <EmptyState icon="bookmark-outline" title={t("customFoods.emptyTitle")} body={t("customFoods.emptyBody")} />
        </ScrollContent>
      )}
      <ScreenFooter>
        <Button icon="add" label={t("customFoods.newTitle")} onPress={() => router.navigate("/custom-food")} />
      </ScreenFooter>
      {foodToDelete && (
        <Dialog
          isDestructive
          title={t("customFoods.deleteTitle")}
          message={t("customFoods.deleteMessage", { name: foodToDelete.name })}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteFood(foodToDelete)}
          onCancel={() => setFoodToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
