import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDiary } from "@/entities/meal";
import type { LocalDay } from "@/shared/lib/dates";
import { useDateFormats } from "@/shared/lib/i18n";
import { Button, EmptyState, Screen, ScreenHeader, ScrollContent, spacing, useShowToast } from "@/shared/ui";

import { useListedDays } from "../model/useListedDays";
import { DayGroup } from "./DayGroup";
import { WeekCard } from "./WeekCard";

export function HistoryScreen({ initialDay }: { initialDay?: LocalDay }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDay } = useDateFormats();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  const diary = useDiary();
  const list = useRef<FlashListRef<LocalDay>>(null);
  // The list holds only dates; each group reads its own meals when it scrolls into view.
  const loggedDays = useMemo(() => diary.listDays(), [diary]);
  const listedDays = useListedDays(loggedDays);
  const oldestDay = loggedDays.at(-1);

  function scrollToDay(localDay: LocalDay, animated: boolean): void {
    if (loggedDays.includes(localDay)) {
      void list.current?.scrollToIndex({ index: listedDays.indexOf(localDay), animated });
    } else {
      showToast(t("history.noMealsOnDay", { day: formatFullDay(localDay) }), "info");
    }
  }

  return (
    <Screen reachesBottomEdge={oldestDay !== undefined}>
      <ScreenHeader title={t("history.title")} />
      {oldestDay ? (
        <FlashList
          ref={list}
          data={listedDays}
          keyExtractor={localDay => localDay}
          renderItem={({ item: localDay }) => <DayGroup localDay={localDay} />}
          ListHeaderComponent={
            <WeekCard
              initialDay={initialDay}
              oldestDay={oldestDay}
              onPressDay={localDay => scrollToDay(localDay, true)}
            />
          }
          // By default the list would shift when the week card changes height.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom + spacing.xl }}
          onLoad={() => initialDay && scrollToDay(initialDay, false)}
        />
      ) : (
        <ScrollContent>
          <EmptyState icon="calendar-outline" title={t("history.emptyTitle")} body={t("history.emptyBody")}>
            <Button icon="add" label={t("editor.newTitle")} onPress={() => router.navigate("/log-meal")} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
