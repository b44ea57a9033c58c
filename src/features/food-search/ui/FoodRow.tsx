import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findLiteralMatch } from "@/entities/food";
import { BandChip, calculateMealTotals, type ItemValues, useItemText } from "@/entities/meal";
import { formatAmount } from "@/shared/lib/numbers";
import { joinDetails } from "@/shared/lib/text";
import {
  AppText,
  defineStyleSheet,
  Icon,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  spacing,
  Touchable,
  useScaledViewport,
} from "@/shared/ui";

interface FoodRowProps {
  item: ItemValues;
  query: string;
  onOpen: (item: ItemValues) => void;
  onAdd: (item: ItemValues) => void;
}

function HighlightedName({ name, query }: { name: string; query: string }): ReactNode {
  const match = findLiteralMatch(name, query);
  if (!match) return <AppText>{name}</AppText>;
  return (
    <AppText>
      {name.slice(0, match.start)}
      <AppText weight="bold">{name.slice(match.start, match.end)}</AppText>
      {name.slice(match.end)}
    </AppText>
  );
}

export function FoodRow({ item, query, onOpen, onAdd }: FoodRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const { isNarrow } = useScaledViewport();
  const { formatItemName, formatServing, formatCarbs } = useItemText();

  const name = formatItemName(item);
  const { band } = calculateMealTotals([item]);
  const isCustom = item.sourceType === "custom";
  const weight = item.portion && item.grams !== null ? ` (${formatAmount(item.grams)}\u00A0g)` : "";
  const details = joinDetails([formatServing(item) + weight, formatCarbs(item.carbsG)]);
  const label = [name, isCustom && t("search.mine"), details, t("search.bandEstimate", { band: t(`band.${band}`) })];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label.filter(Boolean).join(", ")}
        style={[styles.food, isNarrow && styles.stackedFood]}
        onPress={() => onOpen(item)}
      >
        <View style={isNarrow ? styles.stackedText : styles.text}>
          <Row style={styles.name}>
            <HighlightedName name={name} query={query} />
            {isCustom && (
              <View style={styles.tag}>
                <AppText size="caption" weight="semibold" color="accentText">
                  {t("search.mine")}
                </AppText>
              </View>
            )}
          </Row>
          <AppText size="label" color="secondaryText">
            {details}
          </AppText>
        </View>
        <BandChip band={band} />
      </Touchable>
      <Touchable aria-label={t("search.addFood", { name })} style={styles.addButton} onPress={() => onAdd(item)}>
        <View style={styles.addCircle}>
          <Icon name="add" color="accentLabel" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  row: { flexDirection: "row", marginHorizontal: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  food: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.md },
  stackedFood: { flexDirection: "column", alignItems: "flex-start" },
  text: { flex: 1 },
  stackedText: { alignSelf: "stretch" },
  name: { rowGap: 0 },
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  addButton: { width: MIN_TOUCH_SIZE, alignItems: "flex-end", justifyContent: "center" },
  addCircle: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
