import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type ColorName, useColors } from "../theme";
import { KeyboardSafeArea } from "./KeyboardSafeArea";

type ScreenProps = PropsWithChildren<{
  background?: ColorName;
  /** Lets content scroll under the home bar. The content then pads the bottom inset itself. */
  reachesBottomEdge?: boolean;
}>;

export function Screen({ background = "background", reachesBottomEdge = false, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeArea style={{ backgroundColor: colors[background] }}>
      <View style={[styles.content, !reachesBottomEdge && { marginBottom: insets.bottom }]}>{children}</View>
    </KeyboardSafeArea>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
