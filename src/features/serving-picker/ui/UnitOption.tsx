import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText, Icon, playSelectionHaptic, spacing, Touchable } from "@/shared/ui";

interface UnitOptionProps {
  label: string;
  weightText?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function UnitOption({ label, weightText, isSelected, onPress }: UnitOptionProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-label={weightText ? `${label}, ${weightText}` : label}
      aria-checked={isSelected}
      style={styles.option}
      onPress={handlePress}
    >
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={24}
        color={isSelected ? "accentFill" : "secondaryText"}
      />
      <AppText weight="medium" style={styles.label}>
        {label}
      </AppText>
      {weightText !== undefined && (
        <AppText size="label" color="secondaryText">
          {weightText}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingRight: spacing.md },
  label: { flex: 1 },
});
