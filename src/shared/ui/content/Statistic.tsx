import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { AppText } from "./AppText";

interface StatisticProps {
  label: string;
  value: string;
  unit?: string;
  size?: "title" | "headline" | "display";
  style?: StyleProp<ViewStyle>;
}

export function Statistic({ label, value, unit, size = "title", style }: StatisticProps): ReactNode {
  const unitSuffix = unit ? ` ${unit}` : "";
  return (
    <View accessible role="group" aria-label={`${label}: ${value}${unitSuffix}`} style={style}>
      <AppText size="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText size={size} weight="bold">
        {value}
        <AppText size={size === "display" ? "body" : "caption"} color="secondaryText">
          {unitSuffix}
        </AppText>
      </AppText>
    </View>
  );
}
