import { useFocusEffect } from "expo-router";
import { type PropsWithChildren, type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";

import { defineStyleSheet, DOUBLE_TAP_INTERVAL_MS, spacing } from "../theme";

/** False from when another screen covers this one until shortly after it is uncovered. */
function useAcceptsTouches(): boolean {
  const [acceptsTouches, setAcceptsTouches] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timeout);
        setAcceptsTouches(false);
      };
    }, []),
  );
  return acceptsTouches;
}

/** Every screen has its primary button here, so the second tap of a double tap on Add would otherwise hit Save. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyleSheet();
  const acceptsTouches = useAcceptsTouches();
  return <View style={[styles.footer, !acceptsTouches && styles.inert]}>{children}</View>;
}

const useStyleSheet = defineStyleSheet(colors => ({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  inert: { pointerEvents: "none" },
}));
