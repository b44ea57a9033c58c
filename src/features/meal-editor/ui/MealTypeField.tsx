import { useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ICON_BY_MEAL_TYPE, MEAL_TYPE_VALUES, resolveMealType } from "@/entities/meal";
import { Chip, Row, spacing, useScaledViewport } from "@/shared/ui";

import type { MealForm } from "../model/useMealForm";

export function MealTypeField({ form }: { form: MealForm }): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isNarrow } = useScaledViewport();
  const selectedType = useStore(form.store, state => resolveMealType(state.values));

  return (
    <Row role="radiogroup" aria-label={t("editor.mealType")}>
      {MEAL_TYPE_VALUES.map(mealType => (
        <Chip
          key={mealType}
          role="radio"
          label={t(`mealType.${mealType}`)}
          icon={!isCompact && mealType === selectedType ? ICON_BY_MEAL_TYPE[mealType] : undefined}
          isSelected={mealType === selectedType}
          style={[styles.chip, isNarrow && styles.halfWidth]}
          onPress={() => form.setFieldValue("mealType", mealType)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { minWidth: "40%" },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
