import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type ColorName, useColors } from "../theme";
import { KeyboardSafeArea } from "./KeyboardSafeArea";

export function Screen({
  background = "background",
  children,
}: PropsWithChildren<{ background?: ColorName }>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeArea style={{ backgroundColor: colors[background] }}>
      <View style={[styles.content, { marginBottom: insets.bottom }]}>{children}</View>
    </KeyboardSafeArea>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
