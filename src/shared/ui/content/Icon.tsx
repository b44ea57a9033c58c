import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";

import { type ColorName, useColors, useScaledViewport } from "../theme";

export type IconName = IoniconsIconName;

/** Icons grow with the text only as far as their fixed frames allow. */
const MAX_ICON_SCALE = 1.4;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: screen readers skip it. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  const colors = useColors();
  const scale = Math.min(useScaledViewport().fontScale, MAX_ICON_SCALE);
  return <Ionicons aria-hidden name={name} size={size * scale} color={colors[color]} />;
}
