import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatLoad } from "@/shared/lib/numbers";
import { AppText, radius, spacing, useColors } from "@/shared/ui";

import type { Band } from "../model/band";

interface BandChipProps {
  band: Band;
  /** Replaces the band's name. */
  label?: string;
  /** Follows the band's name. */
  glycemicLoad?: number;
}

export function BandChip({ band, label, glycemicLoad }: BandChipProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${band}Tint`] }]}>
      <AppText size="label" weight="semibold" color={`${band}Text`}>
        {label ?? t(`band.${band}`)}
        {glycemicLoad !== undefined && ` ${formatLoad(glycemicLoad)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
