import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { defineStyleSheet, radius, spacing } from "../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export type EmptyStateProps = PropsWithChildren<{ icon: IconName; title: string; body: string }>;

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactNode {
  const styles = useStyleSheet();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={36} color="accentText" />
      </View>
      <View style={styles.text}>
        <AppText role="heading" size="title" weight="bold" align="center">
          {title}
        </AppText>
        <AppText size="label" color="secondaryText" align="center">
          {body}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  circle: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  text: { gap: spacing.xs, maxWidth: "100%", marginBottom: spacing.md },
}));
