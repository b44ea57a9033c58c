import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCloseScreen } from "../../lib/navigation";
import { AppText } from "../content/AppText";
import { IconButton } from "../controls/IconButton";
import { KeyboardSafeArea } from "../layout/KeyboardSafeArea";
import { ScrollContent } from "../layout/ScrollContent";
import { defineStyleSheet, MOTION_DURATION_MS, radius, spacing, useScaledViewport } from "../theme";

const ENTER_DISTANCE = 240;
const DISMISS_DISTANCE = 80;

type SheetProps = PropsWithChildren<{
  title: string;
  /** Pinned above `footer` where there is room, and otherwise the end of the content. */
  summary?: ReactNode;
  footer: ReactNode;
}>;

/** The body of a `transparentModal` route. The close button, a tap outside and a downward drag close the route. */
export function Sheet({ title, summary, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  const { canPinSummary } = useScaledViewport();
  const closeScreen = useCloseScreen();

  // Above the keyboard, a long title would leave no room for the focused input.
  const titleLineCount = useKeyboardState(keyboard => keyboard.isVisible) ? 1 : 3;

  // The screen below stays attached, so on Android its input would keep the focus.
  useEffect(() => Keyboard.dismiss(), []);

  const offset = useSharedValue(ENTER_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DISTANCE) closeScreen();
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <KeyboardSafeArea style={styles.scrim}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => closeScreen()}
      />
      <Animated.View
        role="dialog"
        aria-modal
        style={[styles.panel, { paddingBottom: insets.bottom }, offsetStyle]}
        onAccessibilityEscape={() => closeScreen()}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText role="heading" size="title" weight="bold" numberOfLines={titleLineCount} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" color="secondaryText" label={t("common.close")} onPress={closeScreen} />
            </View>
          </View>
        </GestureDetector>
        <ScrollContent style={styles.content}>
          {children}
          {!canPinSummary && summary}
        </ScrollContent>
        <View style={styles.footer}>
          {canPinSummary && summary}
          {footer}
        </View>
      </Animated.View>
    </KeyboardSafeArea>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  scrim: { justifyContent: "flex-end", backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    marginTop: spacing.md,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingTop: 0, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
