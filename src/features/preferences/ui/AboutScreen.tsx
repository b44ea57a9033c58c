import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SOURCE_TABLES } from "@/entities/food";
import { AppLogo, AppText, Card, KeyPoint, PageScreen, Section, spacing } from "@/shared/ui";

const CREDITED_SOURCES = [...SOURCE_TABLES, "kfpi", "atkinson", "nci"] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PageScreen title={t("about.title")}>
      <View style={styles.brand}>
        <AppLogo />
        <View>
          <AppText size="headline" weight="bold" align="center">
            {t("app.name")}
          </AppText>
          <AppText size="label" color="secondaryText" align="center">
            {t("about.version", { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </View>
      <Card>
        <KeyPoint icon="lock-closed-outline" title={t("about.privacyTitle")} body={t("about.privacyBody")} />
      </Card>
      <Section icon="library-outline" title={t("about.sources")}>
        <Card>
          {CREDITED_SOURCES.map(source => (
            <View key={source}>
              <AppText size="label" weight="semibold">
                {t(`sourceTable.${source}.name`)}
              </AppText>
              <AppText size="label" color="secondaryText">
                {t(`sourceTable.${source}.credit`)}
              </AppText>
            </View>
          ))}
        </Card>
        <AppText size="label" color="secondaryText">
          {t("about.labelNote")}
        </AppText>
      </Section>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: spacing.md },
});
