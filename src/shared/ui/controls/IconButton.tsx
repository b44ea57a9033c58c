import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "../content/Icon";
import { type ColorName, MIN_TOUCH_SIZE, radius, useColors } from "../theme";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says, since the button has no visible text. */
  label: string;
  size?: number;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  size = 24,
  color,
  background,
  disabled,
  onPress,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, background && { backgroundColor: colors[background] }, disabled && styles.disabled]}
      onPress={onPress}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  disabled: { opacity: 0.3 },
});
