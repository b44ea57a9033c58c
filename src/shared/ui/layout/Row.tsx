import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "../theme";

interface RowProps extends ViewProps {
  /** Pushes the children apart to the row's two ends. */
  isSpread?: boolean;
}

/** A horizontal group that wraps when large text needs the room. */
export function Row({ isSpread = false, style, ...props }: RowProps): ReactNode {
  return <View style={[styles.row, isSpread && styles.spread, style]} {...props} />;
}

/** The style of a `Row` child that takes a share of the free width. */
export const FILL_ROW = { flexGrow: 1, flexShrink: 1 };

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  spread: { justifyContent: "space-between", rowGap: spacing.xs },
});
