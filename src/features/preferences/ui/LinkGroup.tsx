import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Card, Icon, IconBadge, type IconName, Separator, spacing, Touchable } from "@/shared/ui";

interface Link {
  href: string;
  icon: IconName;
  title: string;
  description: string;
  isDestructive?: boolean;
}

export function LinkGroup({ links }: { links: Link[] }): ReactNode {
  return (
    <Card style={styles.group}>
      {links.map(({ href, icon, title, description, isDestructive }, index) => (
        <View key={href}>
          {index > 0 && <Separator />}
          <Touchable aria-label={`${title}, ${description}`} style={styles.link} onPress={() => router.navigate(href)}>
            <IconBadge name={icon} isDestructive={isDestructive} />
            <View style={styles.text}>
              <AppText weight="medium" color={isDestructive ? "highText" : "text"}>
                {title}
              </AppText>
              <AppText size="label" color="secondaryText">
                {description}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={18} color="secondaryText" />
          </Touchable>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  link: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
