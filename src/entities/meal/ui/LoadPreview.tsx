import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppText, Row, spacing, useScaledViewport } from "@/shared/ui";

import type { MealTotals } from "../model/totals";
import { BandChip } from "./BandChip";
import { BandScale } from "./BandScale";

/** A live load on the meal scale. `totals` is null while the input is incomplete. */
export function LoadPreview({ label, totals }: { label: string; totals: MealTotals | null }): ReactNode {
  const { isShort } = useScaledViewport();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  return (
    <View style={styles.preview}>
      <Row isSpread style={styles.heading}>
        <AppText size="label" color="secondaryText">
          {label}
        </AppText>
        {totals ? (
          <BandChip band={totals.band} glycemicLoad={totals.glycemicLoad} />
        ) : (
          <AppText color="secondaryText">–</AppText>
        )}
      </Row>
      {!isShort && !isKeyboardVisible && <BandScale scale="meal" glycemicLoad={totals?.glycemicLoad} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs },
  heading: { minHeight: 28 },
});
