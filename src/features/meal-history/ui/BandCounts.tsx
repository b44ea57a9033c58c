import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type Band, BandChip, BANDS } from "@/entities/meal";
import { AppText, radius, Row, Separator, spacing, useColors } from "@/shared/ui";

export function BandCounts({ mealCounts }: { mealCounts: Record<Band, number> }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <Separator />
      <Row isSpread>
        <AppText size="caption" color="secondaryText">
          {t("history.mealsByBand")}
        </AppText>
        <Row style={styles.chips}>
          {BANDS.map(band => (
            <BandChip
              key={band}
              band={band}
              label={t("history.bandCount", { band: t(`band.${band}`), mealCount: mealCounts[band] })}
            />
          ))}
        </Row>
      </Row>
      <View aria-hidden style={styles.bar}>
        {BANDS.filter(band => mealCounts[band] > 0).map(band => (
          <View
            key={band}
            style={[styles.segment, { flex: mealCounts[band], backgroundColor: colors[`${band}Fill`] }]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1, gap: spacing.xs },
  bar: { flexDirection: "row", gap: 3 },
  segment: { height: 8, borderRadius: radius.pill },
});
