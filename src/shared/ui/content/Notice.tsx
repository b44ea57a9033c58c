import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "../controls/TextButton";
import { radius, spacing, useColors } from "../theme";
import { useAnnouncement } from "../useAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const TONES = {
  info: { icon: "information-circle-outline", color: "text", background: "control" },
  error: { icon: "alert-circle", color: "highText", background: "highTint" },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = "info", action }: NoticeProps): ReactNode {
  const colors = useColors();
  const { icon, color, background } = TONES[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, action && styles.withAction, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        <AppText role="alert" size="label" color={color}>
          {message}
        </AppText>
        {action && <TextButton {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  withAction: { paddingBottom: 0 },
  content: { flex: 1, alignItems: "flex-start" },
});
