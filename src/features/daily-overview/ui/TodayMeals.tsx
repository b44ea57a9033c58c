import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type DiaryDay, type Meal, MealRow, useDiary } from "@/entities/meal";
import { AnimatedListItem, Button, Card, KeyPoint, Section } from "@/shared/ui";

export function TodayMeals({ meals, week }: { meals: Meal[]; week: DiaryDay[] }): ReactNode {
  const { t } = useTranslation();
  const diary = useDiary();

  if (meals.length === 0) {
    // The week is checked first because listing the days visits every storage key.
    const hasEarlierMeals = week.some(day => day.meals.length > 0) || diary.listDays().length > 0;
    return (
      <Card>
        <KeyPoint
          icon="restaurant-outline"
          title={t("home.emptyTitle")}
          body={t(hasEarlierMeals ? "home.emptyBody" : "home.firstMealBody")}
        />
        <Button
          isCompact
          variant="tinted"
          icon="add"
          label={t("editor.newTitle")}
          onPress={() => router.navigate("/log-meal")}
        />
      </Card>
    );
  }

  return (
    <Section icon="restaurant-outline" title={t("home.todaysMeals")} caption={t("nutrient.loadEstimate")}>
      <View>
        {meals.map(meal => (
          <AnimatedListItem key={meal.id}>
            <MealRow meal={meal} />
          </AnimatedListItem>
        ))}
      </View>
    </Section>
  );
}
