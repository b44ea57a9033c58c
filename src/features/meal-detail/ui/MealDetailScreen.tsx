import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteMealButton, useMeal } from "@/entities/meal";
import { useCloseScreen } from "@/shared/lib/navigation";
import { Button, FILL_ROW, NotFoundScreen, Row, Screen, ScreenFooter, ScreenHeader, TextButton } from "@/shared/ui";

import { MealOverview } from "./MealOverview";

export function MealDetailScreen({ mealId }: { mealId: string }): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const meal = useMeal(mealId);

  if (!meal) return <NotFoundScreen subject="meal" />;

  return (
    <Screen>
      <ScreenHeader
        title={t(`mealType.${meal.mealType}`)}
        action={
          <TextButton
            label={t("common.edit")}
            onPress={() => router.navigate({ pathname: "/log-meal", params: { mealId } })}
          />
        }
      />
      <MealOverview meal={meal} />
      <ScreenFooter>
        <Row>
          <DeleteMealButton isCollapsible mealId={mealId} closeScreen={closeScreen} />
          <Button
            icon="repeat"
            label={t("meal.logAgain")}
            style={FILL_ROW}
            onPress={() => router.navigate({ pathname: "/log-meal", params: { repeatMealId: mealId } })}
          />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}
