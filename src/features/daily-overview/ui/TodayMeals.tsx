import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type Meal, MealRow, useDiary } from "@/entities/meal";
import { AnimatedListItem, Button, Card, KeyPoint, Section } from "@/shared/ui";

export function TodayMeals({ meals }: { meals: Meal[] }): ReactNode {
  const { t } = useTranslation();
  const diary = useDiary();

  if (meals.length === 0) {
    const hasRecentFoods = diary.readRecentItems().length > 0;
    return (
      <Card>
        <KeyPoint
          icon="restaurant-outline"
          title={t("home.emptyTitle")}
          body={t(hasRecentFoods ? "home.emptyBody" : "home.firstMealBody")}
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
