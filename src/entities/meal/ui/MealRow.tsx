import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDateFormats } from "@/shared/lib/i18n";
import { formatLoad } from "@/shared/lib/numbers";
import { joinDetails } from "@/shared/lib/text";
import { AppText, defineStyleSheet, Icon, radius, spacing, Touchable, useScaledViewport } from "@/shared/ui";

import type { Meal } from "../model/meal";
import { BandChip } from "./BandChip";
import { MealPhoto } from "./MealPhoto";
import { ICON_BY_MEAL_TYPE } from "./mealTypeIcons";
import { useItemText } from "./useItemText";

export function MealRow({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const { isNarrow } = useScaledViewport();
  const { formatClockTime } = useDateFormats();
  const { formatItemName, formatCarbs } = useItemText();

  const [firstName, ...otherNames] = meal.items.map(formatItemName);
  const otherItemsText = otherNames.length > 0 ? `\u00A0+\u00A0${otherNames.length}` : "";
  const typeAndTime = joinDetails([t(`mealType.${meal.mealType}`), formatClockTime(meal.eatenAt)]);
  const loadText = t("meal.loadWithBand", { load: formatLoad(meal.glycemicLoad), band: t(`band.${meal.band}`) });

  return (
    <Touchable
      aria-label={[`${firstName}${otherItemsText}`, typeAndTime, formatCarbs(meal.totalCarbsG), loadText].join(", ")}
      style={styles.row}
      onPress={() => router.navigate(`/meal/${meal.id}`)}
    >
      {meal.photoUri ? (
        <MealPhoto photoUri={meal.photoUri} variant="thumbnail" style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon name={ICON_BY_MEAL_TYPE[meal.mealType]} size={24} color="secondaryText" />
        </View>
      )}
      <View style={isNarrow ? styles.stackedBody : styles.body}>
        <View style={!isNarrow && styles.text}>
          <AppText weight="medium" numberOfLines={3}>
            {firstName}
            <AppText weight="medium" color="secondaryText">
              {otherItemsText}
            </AppText>
          </AppText>
          <AppText size="label" color="secondaryText">
            {typeAndTime}
          </AppText>
        </View>
        <View style={[styles.figures, isNarrow && styles.stackedFigures]}>
          <BandChip band={meal.band} glycemicLoad={meal.glycemicLoad} />
          <AppText size="caption" color="secondaryText">
            {formatCarbs(meal.totalCarbsG)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stackedBody: { flex: 1, gap: spacing.xs },
  text: { flex: 1 },
  figures: { alignItems: "flex-end", gap: spacing.xs },
  stackedFigures: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
}));
