import { createContext, type PropsWithChildren, type ReactNode, use, useCallback, useRef } from "react";
import { ScrollView, type StyleProp, StyleSheet, type TextInput, View, type ViewStyle } from "react-native";

import { spacing, useScaledViewport } from "../theme";

/** The room kept below a focused input for a two-line message, at 100% text size. */
const MESSAGE_HEIGHT = 52;

const FocusedInputContext = createContext<(input: TextInput | null) => void>(() => undefined);

/** Returns the function with which an input tells the surrounding `ScrollContent` that it has focus, or (null) lost it. */
export function useReportFocusedInput(): (input: TextInput | null) => void {
  return use(FocusedInputContext);
}

/**
 * The scrolling body of a screen or sheet. The keyboard shrinks it rather than covering it, so that the footer stays
 * reachable; it then scrolls the focused input and its message back into view.
 */
export function ScrollContent({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const { fontScale } = useScaledViewport();
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const focusedInput = useRef<TextInput | null>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    if (!contentView.current || viewport.current.height === 0) return;
    focusedInput.current?.measureLayout(contentView.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + MESSAGE_HEIGHT * fontScale - viewport.current.height);
      if (offset > viewport.current.offset) scrollView.current?.scrollTo({ y: offset, animated: false });
    });
  }, [fontScale]);

  const reportFocusedInput = useCallback(
    (input: TextInput | null) => {
      focusedInput.current = input;
      revealFocusedInput();
    },
    [revealFocusedInput],
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealFocusedInput();
      }}
      onContentSizeChange={revealFocusedInput}
    >
      <View ref={contentView} collapsable={false} style={[styles.content, style]}>
        <FocusedInputContext value={reportFocusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
