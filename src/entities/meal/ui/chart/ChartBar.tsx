import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";

import { useDateFormats } from "@/shared/lib/i18n";
import { formatLoad } from "@/shared/lib/numbers";
import { useToday } from "@/shared/lib/today";
import { AppText, type ColorName, MOTION_DURATION_MS, radius, spacing, Touchable, useColors } from "@/shared/ui";

import type { DiaryDay } from "../../model/totals";
import { CHART_FONT_SCALE, PLOT_HEIGHT } from "./chartLayout";

const BAR_WIDTH = 26;
const ZERO_BAR_HEIGHT = 4;

interface ChartBarProps {
  day: DiaryDay;
  height: number;
  /** The color behind the chart, which masks a grid line behind the value. */
  background: ColorName;
  onPress: () => void;
}

export function ChartBar({ day, height, background, onPress }: ChartBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatRelativeDay, formatWeekday } = useDateFormats();
  const isToday = day.localDay === useToday();

  const barHeight = Math.max(height, ZERO_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(barHeight, { duration: MOTION_DURATION_MS }) }));

  const load = formatLoad(day.glycemicLoad);
  const description = day.band ? t("meal.loadWithBand", { load, band: t(`band.${day.band}`) }) : t("chart.noMeals");
  const textProps = {
    size: "caption",
    weight: isToday ? "bold" : "regular",
    color: isToday ? "text" : "secondaryText",
    maxFontSizeMultiplier: CHART_FONT_SCALE,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  } as const;

  return (
    <Touchable
      aria-label={`${formatRelativeDay(day.localDay)}: ${description}`}
      style={styles.column}
      onPress={onPress}
    >
      <View style={styles.plot}>
        <AppText {...textProps} style={{ backgroundColor: colors[background] }}>
          {/* A column has no room for the decimal place of a four-digit load. */}
          {day.band && day.glycemicLoad < 1000 ? load : Math.round(day.glycemicLoad)}
        </AppText>
        <Animated.View style={[styles.bar, heightStyle]}>
          <Svg width={BAR_WIDTH} height={PLOT_HEIGHT} style={styles.fill}>
            <Rect width={BAR_WIDTH} height={PLOT_HEIGHT} fill={day.band ? colors[`${day.band}Fill`] : colors.track} />
          </Svg>
        </Animated.View>
      </View>
      <AppText {...textProps}>{isToday ? t("common.today") : formatWeekday(day.localDay)}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  plot: { height: PLOT_HEIGHT, alignItems: "center", justifyContent: "flex-end", gap: 2 },
  bar: { width: BAR_WIDTH, overflow: "hidden", borderRadius: radius.sm },
  fill: { position: "absolute" },
});
