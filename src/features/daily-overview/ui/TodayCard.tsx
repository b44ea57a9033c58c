import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BandChip, BandScale, type DiaryDay, EstimateLink } from "@/entities/meal";
import { formatAmount, formatLoad } from "@/shared/lib/numbers";
import { AppText, Card, Row, Separator, spacing, Statistic, useScaledViewport } from "@/shared/ui";

export function TodayCard({ day }: { day: DiaryDay }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useScaledViewport();
  return (
    <Card>
      <Row isSpread style={styles.totals}>
        <Statistic
          size={isCompact ? "headline" : "display"}
          label={t("nutrient.carbs")}
          value={formatAmount(day.totalCarbsG)}
          unit="g"
        />
        <Row style={[styles.secondaryTotals, isCompact && styles.compactTotals]}>
          <Statistic label={t("nutrient.calories")} value={formatAmount(day.totalKcal)} unit="kcal" />
          <Statistic label={t("home.mealCount")} value={formatAmount(day.meals.length)} />
        </Row>
      </Row>
      <Separator />
      <View style={styles.load}>
        <Row isSpread>
          <AppText>
            {t(isCompact ? "nutrient.glucoseLoad" : "home.loadSoFar")}{" "}
            <AppText weight="bold">{formatLoad(day.glycemicLoad)}</AppText>
          </AppText>
          {day.band && <BandChip band={day.band} label={t(`dayBand.${day.band}`)} />}
        </Row>
        {day.band && <BandScale scale="day" glycemicLoad={day.glycemicLoad} />}
      </View>
      <EstimateLink text={t("home.estimateNote")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: "flex-end" },
  secondaryTotals: { flexShrink: 1, columnGap: spacing.xl, paddingBottom: spacing.xs },
  compactTotals: { columnGap: spacing.lg, paddingBottom: 0 },
  load: { gap: spacing.sm },
});
