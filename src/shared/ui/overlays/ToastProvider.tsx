import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from "react";
import { Platform, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { createRequiredContext } from "../../lib/createRequiredContext";
import { AppText } from "../content/AppText";
import { Icon } from "../content/Icon";
import { defineStyleSheet, MOTION_DURATION_MS, radius, spacing } from "../theme";
import { useAnnouncement } from "../useAnnouncement";

const TONES = {
  success: { icon: "checkmark-circle", durationMs: 1800 },
  info: { icon: "information-circle", durationMs: 2500 },
  error: { icon: "alert-circle", durationMs: 5000 },
} as const;

interface ToastContent {
  message: string;
  tone: keyof typeof TONES;
}

type ShowToast = (message: string, tone?: ToastContent["tone"]) => void;

const [ToastContext, useShowToast] = createRequiredContext<ShowToast>("ToastContext");

export { useShowToast };

function ToastBanner({ message, tone }: ToastContent): ReactNode {
  const styles = useStyleSheet();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  const banner = (
    // At the top, where neither the keyboard nor a primary button can be.
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      <Animated.View entering={FadeInUp.duration(MOTION_DURATION_MS)} style={styles.banner}>
        <Icon name={TONES[tone].icon} color="background" />
        <AppText role="alert" size="label" weight="medium" color="background">
          {message}
        </AppText>
      </Animated.View>
    </View>
  );

  // iOS presents sheets above the root view.
  if (Platform.OS !== "ios") return banner;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{banner}</FullWindowOverlay>;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = "success") => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(() => setToast(null), TONES[toast.tone].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastBanner {...toast} />}
    </ToastContext>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  container: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    pointerEvents: "none",
  },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
}));
