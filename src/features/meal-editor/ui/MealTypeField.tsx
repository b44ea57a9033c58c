import { useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { ICON_BY_MEAL_TYPE, MEAL_TYPE_OPTIONS, resolveMealType } from "@/entities/meal";
import { Chip, Row, spacing } from "@/shared/ui";

import type { MealForm } from "../model/useMealForm";

/** On a narrower window, the selected chip's icon would push the last chip onto a second line. */
const MIN_WIDTH_FOR_ICON = 360;

export function MealTypeField({ form }: { form: MealForm }): ReactNode {
  const { t } = useTranslation();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON;
  const selectedType = useStore(form.store, state => resolveMealType(state.values));

  return (
    <Row role="radiogroup" aria-label={t("editor.mealType")}>
      {MEAL_TYPE_OPTIONS.map(mealType => (
        <Chip
          key={mealType}
          role="radio"
          label={t(`mealType.${mealType}`)}
          icon={hasRoomForIcon && mealType === selectedType ? ICON_BY_MEAL_TYPE[mealType] : undefined}
          isSelected={mealType === selectedType}
          style={styles.chip}
          onPress={() => form.setFieldValue("mealType", mealType)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
