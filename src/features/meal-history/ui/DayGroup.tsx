import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BandChip, MealRow, UnreadableNotice, useDay, useItemText } from "@/entities/meal";
import type { LocalDay } from "@/shared/lib/dates";
import { useDateFormats } from "@/shared/lib/i18n";
import { formatLoad } from "@/shared/lib/numbers";
import { joinDetails } from "@/shared/lib/text";
import { AppText, Row, Separator, spacing } from "@/shared/ui";

export function DayGroup({ localDay }: { localDay: LocalDay }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormats();
  const { formatCarbs, formatKcal } = useItemText();
  const day = useDay(localDay);

  // The index can list a day whose last meal has moved or been deleted.
  if (day.meals.length === 0 && day.unreadableCount === 0) return null;

  const totals = [
    formatCarbs(day.totalCarbsG),
    formatKcal(day.totalKcal),
    t("history.dayLoad", { load: formatLoad(day.glycemicLoad) }),
  ];

  return (
    <View style={styles.group}>
      <View>
        <Row isSpread>
          <AppText role="heading" size="subtitle" weight="bold">
            {formatRelativeDay(localDay)}
          </AppText>
          {day.band && <BandChip band={day.band} label={t(`dayBand.${day.band}`)} />}
        </Row>
        <AppText size="caption" color="secondaryText" style={styles.totals}>
          {joinDetails(totals)}
        </AppText>
      </View>
      <Separator />
      <UnreadableNotice days={[day]} />
      <View>
        {day.meals.map((meal, index) => (
          // Keyed by position, so that a recycled group reuses its rows.
          <MealRow key={index} meal={meal} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingTop: spacing.lg },
  totals: { marginVertical: spacing.xs },
});
