import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatLoad } from "@/shared/lib/numbers";
import { joinDetails } from "@/shared/lib/text";
import { AppText, defineStyleSheet, radius, spacing, Touchable } from "@/shared/ui";

import type { ItemValues } from "../model/meal";
import { useItemText } from "./useItemText";

interface ItemRowProps {
  item: ItemValues;
  /** The load of the whole meal, of which the bar shows this item's share. */
  mealLoad: number;
  onPress?: () => void;
}

export function ItemRow({ item, mealLoad, onPress }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const { formatItemName, formatServing, formatCarbs, formatKcal } = useItemText();

  const sharePercent = mealLoad > 0 ? Math.min(100, Math.round((100 * item.itemLoad) / mealLoad)) : 0;
  const details = [formatServing(item), formatCarbs(item.carbsG), formatKcal(item.kcal)];
  // The GI of a food without carbs has no effect.
  const defaultGiText = item.giIsDefault && item.carbsG > 0 ? t("gi.typical", { gi: item.gi }) : null;
  const loadText = t("meal.itemLoad", { load: formatLoad(item.itemLoad), percent: sharePercent });
  const label = [formatItemName(item), ...details, defaultGiText, loadText].filter(Boolean).join(", ");

  const content = (
    <>
      <View style={styles.text}>
        <AppText weight="medium">{formatItemName(item)}</AppText>
        <AppText size="label" color="secondaryText">
          {joinDetails(details)}
        </AppText>
        {defaultGiText !== null && (
          <AppText size="caption" color="secondaryText">
            {defaultGiText}
          </AppText>
        )}
      </View>
      <View style={styles.load}>
        <AppText weight="bold">{formatLoad(item.itemLoad)}</AppText>
        <View style={styles.track}>
          <View style={[styles.share, { width: `${sharePercent}%` }]} />
        </View>
      </View>
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1 },
  load: { alignItems: "flex-end", gap: spacing.xs },
  track: { width: 44, height: 4, overflow: "hidden", borderRadius: radius.pill, backgroundColor: colors.border },
  share: { height: "100%", borderRadius: radius.pill, backgroundColor: colors.secondaryText },
}));
