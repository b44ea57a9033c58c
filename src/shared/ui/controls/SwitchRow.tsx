import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { AppText } from "../content/AppText";
import { playSelectionHaptic } from "../haptics";
import { spacing, useColors } from "../theme";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because the native switch alone is smaller than a touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();

  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} style={styles.row} onPress={toggleSwitch}>
      <AppText weight="medium">{label}</AppText>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.track, true: colors.accentFill }}
          thumbColor={colors.switchThumb}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: spacing.md },
  indicator: { pointerEvents: "none" },
});
