import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { defineStyleSheet, radius, spacing } from "../theme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyleSheet();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyleSheet = defineStyleSheet(colors => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.lg, backgroundColor: colors.surface },
}));
