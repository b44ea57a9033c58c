import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppLogo, AppText, KeyPoint, ScrollContent, spacing, useScaledViewport } from "@/shared/ui";

const POINTS = [
  { key: "information", icon: "information-circle-outline" },
  { key: "medication", icon: "hand-left-outline" },
  { key: "privacy", icon: "lock-closed-outline" },
] as const;

export function DisclaimerContent(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScaledViewport();
  return (
    <ScrollContent style={isShort ? styles.shortContent : styles.content}>
      <View style={styles.introduction}>
        <View style={isShort ? styles.inlineBrand : styles.brand}>
          <AppLogo />
          <AppText role="heading" size={isShort ? "headline" : "display"} weight="bold">
            {t("app.name")}
          </AppText>
        </View>
        <AppText size={isShort ? "body" : "subtitle"} color="secondaryText">
          {t("app.tagline")}
        </AppText>
      </View>
      {POINTS.map(({ key, icon }) => (
        <KeyPoint key={key} icon={icon} title={t(`disclaimer.${key}.title`)} body={t(`disclaimer.${key}.body`)} />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: spacing.xl, paddingHorizontal: spacing.xl, paddingBottom: spacing.xxl },
  shortContent: { justifyContent: "center", paddingTop: spacing.lg },
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  brand: { gap: spacing.xl },
  inlineBrand: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.lg },
});
