import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";

interface KeyPointProps {
  icon: IconName;
  title: string;
  body: string;
}

export function KeyPoint({ icon, title, body }: KeyPointProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconBadge name={icon} />
      <View style={styles.text}>
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        <AppText size="label" color="secondaryText">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
