import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BandChip, BandScale, calculateMealTotals, EstimateLink, TotalsRow, useDraft } from "@/entities/meal";
import { spacing } from "@/shared/ui";

export function DraftSummary({ hasScale }: { hasScale: boolean }): ReactNode {
  const { t } = useTranslation();
  const items = useDraft(draft => draft.items);
  const totals = calculateMealTotals(items);
  const hasItems = items.length > 0;

  return (
    <View style={styles.summary}>
      <TotalsRow variant="plain" totals={totals}>
        {hasItems && <BandChip band={totals.band} />}
      </TotalsRow>
      {hasItems && hasScale && <BandScale scale="meal" glycemicLoad={totals.glycemicLoad} />}
      <EstimateLink text={t("meal.estimateNote")} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
