import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCloseScreen } from "../../lib/navigation";
import { AppText } from "../content/AppText";
import { IconButton } from "../controls/IconButton";
import { type ColorName, MIN_TOUCH_SIZE, spacing } from "../theme";

const EXIT_ICONS = { back: "chevron-back", close: "close" } as const;

interface ScreenHeaderProps {
  title: string;
  exit?: keyof typeof EXIT_ICONS;
  color?: ColorName;
  action?: ReactNode;
}

export function ScreenHeader({ title, exit = "back", color, action }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      <IconButton icon={EXIT_ICONS[exit]} label={t(`common.${exit}`)} color={color} onPress={closeScreen} />
      <AppText role="heading" size="subtitle" weight="bold" color={color} align="center" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, paddingRight: spacing.xs },
});
