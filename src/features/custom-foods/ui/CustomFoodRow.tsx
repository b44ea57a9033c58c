import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CustomFood } from "@/entities/food";
import { useItemText } from "@/entities/meal";
import { joinDetails } from "@/shared/lib/text";
import { AppText, Card, Icon, IconButton, spacing, Touchable } from "@/shared/ui";

export function CustomFoodRow({ food, onDelete }: { food: CustomFood; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatCarbs, formatKcal } = useItemText();
  const details = [formatCarbs(food.carbsPerServing), formatKcal(food.kcalPerServing)];
  if (food.gi !== null) details.push(t("gi.short", { gi: food.gi }));

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[t("customFoods.editFood", { name: food.name }), ...details].join(", ")}
        style={styles.food}
        onPress={() => router.navigate({ pathname: "/custom-food", params: { foodId: food.id } })}
      >
        <View style={styles.text}>
          <AppText weight="medium">{food.name}</AppText>
          <AppText size="label" color="secondaryText">
            {joinDetails(details)}
          </AppText>
        </View>
        <Icon name="create-outline" color="accentText" />
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={20}
        color="secondaryText"
        label={t("customFoods.deleteFood", { name: food.name })}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, marginBottom: spacing.sm, padding: spacing.xs },
  food: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
