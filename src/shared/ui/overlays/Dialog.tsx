import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { AppText } from "../content/AppText";
import { Button } from "../controls/Button";
import { FILL_ROW, Row } from "../layout/Row";
import { defineStyleSheet, MOTION_DURATION_MS, radius, spacing } from "../theme";

type DialogProps = PropsWithChildren<{
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}>;

/** Open while mounted. Render it inside the screen that asks, so that iOS presents it above that screen's sheet. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet();

  useEffect(() => Keyboard.dismiss(), []);

  return (
    // No native animation: iOS drops a navigation that starts while a modal is animating out.
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="none" onRequestClose={onCancel}>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.scrim}>
        <View role="alertdialog" style={styles.panel} onAccessibilityEscape={onCancel}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" size="title" weight="bold">
              {title}
            </AppText>
            {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
            {children}
          </ScrollView>
          <Row>
            <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} style={FILL_ROW} onPress={onCancel} />
            <Button
              variant={isDestructive ? "destructive" : "primary"}
              label={confirmLabel}
              style={FILL_ROW}
              onPress={onConfirm}
            />
          </Row>
        </View>
      </Animated.View>
    </Modal>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "85%",
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.sm },
}));
