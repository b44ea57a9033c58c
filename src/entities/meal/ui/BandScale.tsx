import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

import { AppText, defineStyleSheet, MOTION_DURATION_MS, radius, useColors } from "@/shared/ui";

import { BANDS, DAY_THRESHOLDS, getLoadBand, MEAL_THRESHOLDS } from "../model/band";

/** `maxLoad` is the right end of the scale; the marker stops there. */
const SCALES = {
  meal: { thresholds: MEAL_THRESHOLDS, maxLoad: 60 },
  day: { thresholds: DAY_THRESHOLDS, maxLoad: 160 },
};

const MARKER_SIZE = 16;

interface BandScaleProps {
  scale: keyof typeof SCALES;
  /** Without a load there is no marker. */
  glycemicLoad?: number;
  /** Highlights every band, instead of only the band of `glycemicLoad`. */
  isLegend?: boolean;
}

/** Screen readers skip the scale, because text beside it always gives the load and band. */
export function BandScale({ scale, glycemicLoad, isLegend = false }: BandScaleProps): ReactNode {
  const colors = useColors();
  const styles = useStyleSheet();
  const { thresholds, maxLoad } = SCALES[scale];
  const { lowMax, highMin } = thresholds;
  const widths = { low: lowMax, medium: highMin - lowMax, high: maxLoad - highMin };
  const getLoadWidth = (load: number): `${number}%` => `${(100 * load) / maxLoad}%`;
  const activeBand = glycemicLoad === undefined ? null : getLoadBand(glycemicLoad, thresholds);

  const targetPercent = Math.min(Math.max((100 * (glycemicLoad ?? 0)) / maxLoad, 2), 98);
  const markerPercent = useDerivedValue(() => withTiming(targetPercent, { duration: MOTION_DURATION_MS }));
  const markerStyle = useAnimatedStyle(() => ({ left: `${markerPercent.value}%` }));

  return (
    <View aria-hidden>
      <View style={styles.track}>
        {BANDS.map(band => (
          <View key={band} style={{ width: getLoadWidth(widths[band]) }}>
            <View
              style={[
                styles.segment,
                { backgroundColor: colors[`${band}Fill`] },
                !isLegend && band !== activeBand && styles.inactive,
              ]}
            />
          </View>
        ))}
        {activeBand && <Animated.View style={[styles.marker, markerStyle]} />}
      </View>
      {/* Each label is as wide as the medium band and centered on its threshold. */}
      <View style={styles.labels}>
        <View style={{ width: getLoadWidth(lowMax - widths.medium / 2) }} />
        {[lowMax, highMin].map(threshold => (
          <AppText
            key={threshold}
            size="caption"
            color="secondaryText"
            align="center"
            style={{ width: getLoadWidth(widths.medium) }}
          >
            {threshold}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  track: { height: MARKER_SIZE, flexDirection: "row", alignItems: "center" },
  segment: { height: 8, marginHorizontal: 1.5, borderRadius: radius.pill },
  inactive: { opacity: 0.3 },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  labels: { flexDirection: "row" },
}));
