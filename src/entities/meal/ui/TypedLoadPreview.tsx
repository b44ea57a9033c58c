import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { calculateNutrients } from "../model/itemValues";
import { calculateMealTotals } from "../model/totals";
import { LoadPreview } from "./LoadPreview";

/** The load of the carbs and GI in a form. `values` is undefined while either is invalid. */
export function TypedLoadPreview({ values }: { values?: { carbsG: number; gi: number | null } }): ReactNode {
  const { t } = useTranslation();
  const totals = values ? calculateMealTotals([calculateNutrients(values.carbsG, 0, values.gi)]) : null;
  return <LoadPreview label={t("nutrient.glucoseLoadEstimate")} totals={totals} />;
}
