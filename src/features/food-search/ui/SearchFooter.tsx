import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BandChip, calculateMealTotals, useDraft } from "@/entities/meal";
import { useCloseScreen } from "@/shared/lib/navigation";
import { formatLoad } from "@/shared/lib/numbers";
import { AppText, Button, Row, ScreenFooter, spacing } from "@/shared/ui";

export function SearchFooter(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const items = useDraft(draft => draft.items);
  const { glycemicLoad, band } = calculateMealTotals(items);

  if (items.length === 0) return null;

  return (
    <ScreenFooter>
      <View style={styles.footer}>
        <Row isSpread style={styles.summary}>
          <View style={styles.text}>
            <AppText weight="semibold">{t("search.itemCount", { count: items.length })}</AppText>
            <AppText size="caption" color="secondaryText">
              {t("search.mealLoad", { load: formatLoad(glycemicLoad) })}
            </AppText>
          </View>
          <BandChip band={band} />
        </Row>
        <Button label={t("common.done")} style={styles.button} onPress={closeScreen} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  summary: { flex: 1 },
  text: { flexShrink: 1 },
  button: { minWidth: "28%" },
});
