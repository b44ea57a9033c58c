import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  BandChip,
  BandScale,
  EstimateLink,
  ICON_BY_MEAL_TYPE,
  ItemRow,
  type Meal,
  MealPhoto,
  TotalsRow,
} from "@/entities/meal";
import { useDateFormats } from "@/shared/lib/i18n";
import { joinDetails } from "@/shared/lib/text";
import { AppText, Card, Icon, Row, ScrollContent, Section, Separator, spacing, Touchable } from "@/shared/ui";

export function MealOverview({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDay, formatClockTime } = useDateFormats();

  return (
    <ScrollContent>
      {meal.photoUri !== null && (
        <Touchable
          aria-label={t("photo.view")}
          style={styles.photoButton}
          onPress={() => router.navigate(`/photo/${meal.id}`)}
        >
          <MealPhoto photoUri={meal.photoUri} variant="cover" style={styles.photo} />
        </Touchable>
      )}
      <View style={styles.totals}>
        <Row isSpread>
          <View style={styles.typeAndTime}>
            <Icon name={ICON_BY_MEAL_TYPE[meal.mealType]} size={18} color="secondaryText" />
            <AppText size="label" color="secondaryText">
              {joinDetails([formatFullDay(meal.localDay), formatClockTime(meal.eatenAt)])}
            </AppText>
          </View>
          <BandChip band={meal.band} />
        </Row>
        <TotalsRow variant="tiles" totals={meal} />
        <BandScale scale="meal" glycemicLoad={meal.glycemicLoad} />
        <EstimateLink text={t("meal.estimateNote")} />
      </View>
      <Section icon="restaurant-outline" title={t("meal.foods")} caption={t("nutrient.loadEstimate")}>
        <View>
          {meal.items.map((item, index) => (
            <View key={item.id}>
              {index > 0 && <Separator />}
              <ItemRow item={item} mealLoad={meal.glycemicLoad} />
            </View>
          ))}
        </View>
      </Section>
      {meal.note !== null && (
        <Section icon="document-text-outline" title={t("meal.note")}>
          <Card>
            <AppText selectable>{meal.note}</AppText>
          </Card>
        </Section>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  photoButton: { marginHorizontal: -spacing.lg },
  photo: { width: "100%", aspectRatio: 3 / 2 },
  totals: { gap: spacing.md, marginBottom: spacing.sm },
  typeAndTime: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.sm },
});
