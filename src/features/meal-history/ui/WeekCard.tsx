import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { summarizeWeek, useWeek, WeekChart } from "@/entities/meal";
import { countWeeksBack, DAYS_PER_WEEK, type LocalDay, shiftDay } from "@/shared/lib/dates";
import { useDateFormats } from "@/shared/lib/i18n";
import { formatAmount } from "@/shared/lib/numbers";
import { useToday } from "@/shared/lib/today";
import {
  AppText,
  Card,
  FILL_ROW,
  IconButton,
  playSelectionHaptic,
  Row,
  Separator,
  spacing,
  Statistic,
} from "@/shared/ui";

import { BandCounts } from "./BandCounts";

interface WeekCardProps {
  initialDay?: LocalDay;
  oldestDay: LocalDay;
  onPressDay: (localDay: LocalDay) => void;
}

export function WeekCard({ initialDay, oldestDay, onPressDay }: WeekCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayRange } = useDateFormats();
  const today = useToday();
  const [selectedWeeksBack, setSelectedWeeksBack] = useState(countWeeksBack(initialDay ?? today, today));
  // A link, or the deletion of the oldest meal, can select a week before `oldestDay`.
  const weeksBack = Math.min(selectedWeeksBack, countWeeksBack(oldestDay, today));

  const lastDay = shiftDay(today, -weeksBack * DAYS_PER_WEEK);
  const firstDay = shiftDay(lastDay, 1 - DAYS_PER_WEEK);
  const days = useWeek(lastDay);
  const { totalCarbsG, averageCarbsG, loggedDayCount, mealCounts } = summarizeWeek(days);

  function selectWeek(count: number): void {
    playSelectionHaptic();
    setSelectedWeeksBack(count);
  }

  return (
    <Card>
      <View style={styles.switcher}>
        <IconButton
          icon="chevron-back"
          color="accentText"
          label={t("history.previousWeek")}
          disabled={firstDay <= oldestDay}
          onPress={() => selectWeek(weeksBack + 1)}
        />
        <AppText role="heading" weight="semibold" align="center">
          {formatDayRange(firstDay, lastDay)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          color="accentText"
          label={t("history.nextWeek")}
          disabled={weeksBack === 0}
          onPress={() => selectWeek(weeksBack - 1)}
        />
      </View>
      {loggedDayCount > 0 ? (
        <Row>
          <Statistic label={t("nutrient.totalCarbs")} value={formatAmount(totalCarbsG)} unit="g" style={FILL_ROW} />
          <Statistic
            label={t("history.dailyAverage", { count: loggedDayCount })}
            value={formatAmount(averageCarbsG)}
            unit="g"
            style={FILL_ROW}
          />
        </Row>
      ) : (
        <AppText color="secondaryText" align="center" style={styles.emptyMessage}>
          {t("history.emptyWeek")}
        </AppText>
      )}
      <Separator />
      <View>
        <AppText size="caption" color="secondaryText">
          {t("chart.caption")}
        </AppText>
        <View style={styles.chart}>
          <WeekChart days={days} background="surface" onPressDay={onPressDay} />
        </View>
      </View>
      {loggedDayCount > 0 && <BandCounts mealCounts={mealCounts} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingVertical: spacing.sm },
  chart: { marginHorizontal: -spacing.sm },
  switcher: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    margin: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
