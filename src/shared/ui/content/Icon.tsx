import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";

import { type ColorName, useColors } from "../theme";

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: screen readers skip it. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
