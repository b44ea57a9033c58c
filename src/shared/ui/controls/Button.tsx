import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../content/AppText";
import { Icon, type IconName } from "../content/Icon";
import { radius, spacing, useColors, useScaledViewport } from "../theme";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { background: "accentFill", foreground: "accentLabel" },
  secondary: { background: "control", foreground: "text" },
  tinted: { background: "accentTint", foreground: "accentText" },
  destructive: { background: "highTint", foreground: "highText" },
} as const;

const DISABLED = { background: "control", foreground: "secondaryText" } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** A smaller button for use inside a screen's content. */
  isCompact?: boolean;
  /** Shows only the icon when large text would push a neighboring button onto a second line. */
  isCollapsible?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isCollapsible = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { isNarrow } = useScaledViewport();
  const colors = useColors();
  const { background, foreground } = props.disabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={isCompact && foreground === "text" ? "accentText" : foreground} />}
      {!(isCollapsible && isNarrow) && (
        <AppText size={isCompact ? "label" : "body"} weight="semibold" color={foreground} align="center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: 48 },
});
