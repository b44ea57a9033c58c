import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UnreadableNotice, useDay, useWeek, WeekChart } from "@/entities/meal";
import { useDateFormats } from "@/shared/lib/i18n";
import { useToday } from "@/shared/lib/today";
import {
  AppText,
  Button,
  FILL_ROW,
  IconButton,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  spacing,
} from "@/shared/ui";

import { AdSlot } from "./AdSlot";
import { TodayCard } from "./TodayCard";
import { TodayMeals } from "./TodayMeals";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatFullDay } = useDateFormats();
  const today = useDay(useToday());
  const week = useWeek(today.localDay);

  return (
    <Screen>
      <View style={styles.header}>
        <Row style={styles.title}>
          <AppText role="heading" size="headline" weight="bold">
            {t("common.today")}
          </AppText>
          <AppText size="label" color="secondaryText">
            {formatFullDay(today.localDay)}
          </AppText>
        </Row>
        <IconButton icon="settings-outline" label={t("settings.title")} onPress={() => router.navigate("/settings")} />
      </View>
      <ScrollContent>
        <UnreadableNotice days={week} />
        <TodayCard day={today} />
        <Section icon="stats-chart" title={t("home.lastSevenDays")} caption={t("chart.caption")}>
          <WeekChart
            days={week}
            background="background"
            onPressDay={day => router.navigate({ pathname: "/history", params: { day } })}
          />
        </Section>
        <TodayMeals meals={today.meals} />
      </ScrollContent>
      <ScreenFooter>
        <Row>
          <Button
            isCollapsible
            variant="secondary"
            icon="calendar-outline"
            label={t("history.title")}
            onPress={() => router.navigate("/history")}
          />
          <Button
            icon="add"
            label={t("editor.newTitle")}
            style={FILL_ROW}
            onPress={() => router.navigate("/log-meal")}
          />
        </Row>
        <AdSlot />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, alignItems: "baseline", rowGap: 0 },
});
