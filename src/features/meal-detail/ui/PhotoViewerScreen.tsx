import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MealPhoto, useMeal } from "@/entities/meal";
import { MediaScreen, NotFoundScreen } from "@/shared/ui";

export function PhotoViewerScreen({ mealId }: { mealId: string }): ReactNode {
  const { t } = useTranslation();
  const meal = useMeal(mealId);
  if (!meal?.photoUri) return <NotFoundScreen subject="meal" />;
  return (
    <MediaScreen title={t(`mealType.${meal.mealType}`)}>
      <MealPhoto photoUri={meal.photoUri} variant="uncropped" style={styles.photo} />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
