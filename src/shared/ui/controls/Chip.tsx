import type { ReactNode } from "react";

import { AppText } from "../content/AppText";
import { Icon, type IconName } from "../content/Icon";
import { playSelectionHaptic } from "../haptics";
import { defineStyleSheet, MIN_TOUCH_SIZE, radius, spacing } from "../theme";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends TouchableProps {
  label: string;
  /** Follows `label`, and stays whole when `label` is truncated. */
  detail?: string;
  icon?: IconName;
  size?: "label" | "subtitle";
  isSelected?: boolean;
}

export function Chip({
  label,
  detail,
  icon,
  size = "label",
  isSelected = false,
  style,
  onPress,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyleSheet();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-checked={props.role === "radio" ? isSelected : undefined}
      style={[styles.chip, isSelected && styles.selected, style]}
      onPress={handlePress}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color="accentText" />}
      <AppText size={size} weight="medium" color={isSelected ? "accentText" : "text"} numberOfLines={1}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText size="label" color="secondaryText" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentTint },
  detail: { flexShrink: 0 },
}));
