import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Fills the window and keeps its children below the status bar and above the keyboard. They pad the bottom inset. */
export function KeyboardSafeArea({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.area, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
