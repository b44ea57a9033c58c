import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../content/AppText";
import { Icon, type IconName } from "../content/Icon";
import { spacing } from "../theme";
import { Row } from "./Row";

type SectionProps = PropsWithChildren<{ icon: IconName; title: string; caption?: string }>;

export function Section({ icon, title, caption, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Row isSpread>
        <View style={styles.heading}>
          <Icon name={icon} size={16} color="accentText" />
          <AppText role="heading" size="caption" weight="semibold" color="secondaryText" style={styles.title}>
            {title}
          </AppText>
        </View>
        {caption !== undefined && (
          <AppText size="caption" weight="medium" color="secondaryText">
            {caption}
          </AppText>
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.sm },
  title: { textTransform: "uppercase", letterSpacing: 0.5 },
});
