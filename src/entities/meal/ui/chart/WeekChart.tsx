import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import type { LocalDay } from "@/shared/lib/dates";
import { AppText, type ColorName, radius, Row, spacing, useColors } from "@/shared/ui";

import { BANDS, DAY_THRESHOLDS } from "../../model/band";
import type { DiaryDay } from "../../model/totals";
import { ChartBar } from "./ChartBar";
import { CHART_FONT_SCALE, CHART_LABEL_HEIGHT, createHeightScale, PLOT_HEIGHT } from "./chartLayout";

const AXIS_WIDTH = 28;

interface WeekChartProps {
  days: DiaryDay[];
  background: ColorName;
  onPressDay: (localDay: LocalDay) => void;
}

export function WeekChart({ days, background, onPressDay }: WeekChartProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const getHeight = createHeightScale(days.map(day => day.glycemicLoad));

  return (
    <View style={styles.chart}>
      {[DAY_THRESHOLDS.lowMax, DAY_THRESHOLDS.highMin].map(threshold => (
        <View
          key={threshold}
          aria-hidden
          style={[styles.threshold, { top: PLOT_HEIGHT - getHeight(threshold) - CHART_LABEL_HEIGHT / 2 }]}
        >
          <View style={styles.thresholdLine}>
            <Svg width="100%" height={2}>
              <Line x2="100%" y1={1} y2={1} stroke={colors.track} strokeDasharray="3 3" />
            </Svg>
          </View>
          <AppText
            size="caption"
            color="secondaryText"
            align="right"
            maxFontSizeMultiplier={CHART_FONT_SCALE}
            style={styles.thresholdLabel}
          >
            {threshold}
          </AppText>
        </View>
      ))}
      <View style={styles.bars}>
        {days.map((day, index) => (
          // Keyed by position, so that a bar animates to the next week's height.
          <ChartBar
            key={index}
            day={day}
            height={getHeight(day.glycemicLoad)}
            background={background}
            onPress={() => onPressDay(day.localDay)}
          />
        ))}
      </View>
      <Row aria-hidden style={styles.legend}>
        {BANDS.map(band => (
          <View key={band} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[`${band}Fill`] }]} />
            <AppText size="caption" color="secondaryText">
              {t(`band.${band}`)}
            </AppText>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  threshold: {
    position: "absolute",
    left: 0,
    right: 0,
    height: CHART_LABEL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
  },
  thresholdLine: { flex: 1 },
  thresholdLabel: { width: AXIS_WIDTH },
  bars: { flexDirection: "row", marginRight: AXIS_WIDTH },
  legend: { justifyContent: "center", columnGap: spacing.lg },
  legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
});
