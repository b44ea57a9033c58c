import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { FullWindowOverlay } from "react-native-screens";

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

/**
 * On iOS a `Modal` is a view controller, and UIKit ignores a presentation or dismissal while another is in progress.
 * A dialog opens during a cancelled swipe and closes together with its sheet, so there it is a plain view instead.
 */
function DialogWindow({ onRequestClose, children }: PropsWithChildren<{ onRequestClose: () => void }>): ReactNode {
  if (Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

/** Open while mounted. */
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
    <DialogWindow onRequestClose={onCancel}>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.scrim}>
        <View role="alertdialog" style={styles.panel} onAccessibilityEscape={onCancel}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" size="title" weight="bold">
              {title}
            </AppText>
            {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
            {children}
          </ScrollView>
          <Row style={styles.actions}>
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
    </DialogWindow>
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
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: { paddingHorizontal: spacing.lg },
}));
