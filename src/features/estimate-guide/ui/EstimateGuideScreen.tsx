import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  BandChip,
  BANDS,
  BandScale,
  type BandThresholds,
  calculateMealTotals,
  calculateNutrients,
  DAY_THRESHOLDS,
  DEFAULT_GI,
  MEAL_THRESHOLDS,
} from "@/entities/meal";
import { AppText, Card, KeyPoint, PageScreen, Row, Section, Separator } from "@/shared/ui";

/** Round numbers that stand for no particular food. */
const EXAMPLE = { carbs: 30, gi: 50 };

const CAVEATS = [
  { key: "scales", icon: "layers-outline" },
  { key: "fiber", icon: "leaf-outline" },
  { key: "typical", icon: "help-circle-outline" },
  { key: "people", icon: "people-outline" },
] as const;

function ScaleCard({ scale, thresholds }: { scale: "meal" | "day"; thresholds: BandThresholds }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <BandScale isLegend scale={scale} />
      {BANDS.map(band => (
        <Row key={band} isSpread>
          <BandChip band={band} />
          <AppText size="label">{t(`estimates.range.${band}`, { ...thresholds })}</AppText>
        </Row>
      ))}
    </Card>
  );
}

export function EstimateGuideScreen(): ReactNode {
  const { t } = useTranslation();
  const { band, glycemicLoad } = calculateMealTotals([calculateNutrients(EXAMPLE.carbs, 0, EXAMPLE.gi)]);

  return (
    <PageScreen title={t("estimates.title")}>
      <AppText>{t("estimates.introduction")}</AppText>
      <Section icon="calculator-outline" title={t("estimates.formulaTitle")}>
        <Card>
          <AppText weight="semibold">{t("estimates.formula")}</AppText>
          <Separator />
          <AppText size="label" color="secondaryText">
            {t("estimates.example", EXAMPLE)}
          </AppText>
          <Row isSpread>
            <AppText size="title" weight="bold">{`${EXAMPLE.gi} × ${EXAMPLE.carbs} ÷ 100`}</AppText>
            <BandChip band={band} glycemicLoad={glycemicLoad} />
          </Row>
        </Card>
      </Section>
      <Section icon="restaurant-outline" title={t("estimates.mealScale")} caption={t("nutrient.loadEstimate")}>
        <ScaleCard scale="meal" thresholds={MEAL_THRESHOLDS} />
      </Section>
      <Section icon="calendar-outline" title={t("estimates.dayScale")} caption={t("nutrient.loadEstimate")}>
        <ScaleCard scale="day" thresholds={DAY_THRESHOLDS} />
      </Section>
      {CAVEATS.map(({ key, icon }) => (
        <KeyPoint
          key={key}
          icon={icon}
          title={t(`estimates.caveat.${key}.title`)}
          body={t(`estimates.caveat.${key}.body`, { gi: DEFAULT_GI })}
        />
      ))}
    </PageScreen>
  );
}
