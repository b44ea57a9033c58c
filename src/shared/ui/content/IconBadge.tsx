import type { ReactNode } from "react";
import { View } from "react-native";

import { defineStyleSheet, radius } from "../theme";
import { Icon, type IconName } from "./Icon";

export function IconBadge({ name, isDestructive = false }: { name: IconName; isDestructive?: boolean }): ReactNode {
  const styles = useStyleSheet();
  return (
    <View style={[styles.badge, isDestructive && styles.destructive]}>
      <Icon name={name} color={isDestructive ? "highText" : "accentText"} />
    </View>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  badge: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
  destructive: { backgroundColor: colors.highTint },
}));
