import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatAmount, formatLoad } from "@/shared/lib/numbers";
import { defineStyleSheet, FILL_ROW, radius, Row, spacing, Statistic, useScaledViewport } from "@/shared/ui";

import type { Totals } from "../model/totals";

type TotalsRowProps = PropsWithChildren<{
  /** Null while the input is incomplete. */
  totals: Totals | null;
  variant: "tiles" | "plain";
}>;

export function TotalsRow({ totals, variant, children }: TotalsRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const { isCompact } = useScaledViewport();
  const style = [FILL_ROW, variant === "tiles" && [styles.tile, isCompact && styles.compactTile]];
  return (
    <Row style={variant === "plain" && styles.plainRow}>
      <Statistic
        label={t("nutrient.carbs")}
        value={totals ? formatAmount(totals.totalCarbsG) : "–"}
        unit="g"
        style={style}
      />
      <Statistic
        label={t("nutrient.calories")}
        value={totals ? formatAmount(totals.totalKcal) : "–"}
        unit="kcal"
        style={style}
      />
      <Statistic
        label={t(variant === "tiles" ? "nutrient.loadEstimate" : "nutrient.glucoseLoad")}
        value={totals ? formatLoad(totals.glycemicLoad) : "–"}
        style={style}
      />
      {children}
    </Row>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  plainRow: { columnGap: spacing.md },
  compactTile: { paddingHorizontal: spacing.sm },
  tile: { minWidth: "24%", padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.control },
}));
