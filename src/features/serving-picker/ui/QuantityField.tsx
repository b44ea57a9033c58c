import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatQuantity, parseQuantity } from "@/shared/lib/serving";
import { AppText, Chip, IconButton, InputBox, playSelectionHaptic, Row, spacing, useScaledViewport } from "@/shared/ui";

import { type ServingError, stepQuantity } from "../model/servingInput";
import { AmountError, isReportedError } from "./AmountError";

const PRESETS = ["⅓", "½", "⅔", "1", "1½", "2"];
const INPUT_WIDTH = 72;

interface QuantityFieldProps {
  label: string;
  text: string;
  error: ServingError | undefined;
  onChangeText: (text: string) => void;
}

export function QuantityField({ label, text, error, onChangeText }: QuantityFieldProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useScaledViewport();
  const { value: quantity } = parseQuantity(text);
  const selectedPreset = quantity && formatQuantity(quantity);

  function handleStep(direction: "up" | "down"): void {
    playSelectionHaptic();
    onChangeText(stepQuantity(text, direction));
  }

  return (
    <>
      <Row isSpread>
        <AppText weight="medium">{label}</AppText>
        <Row>
          <IconButton
            icon="remove"
            background="control"
            label={t("serving.decrease")}
            disabled={stepQuantity(text, "down") === text}
            onPress={() => handleStep("down")}
          />
          <InputBox
            label={label}
            inputMode="decimal"
            selectTextOnFocus
            value={text}
            isInvalid={isReportedError(error)}
            boxStyle={{ width: INPUT_WIDTH * fontScale }}
            style={styles.input}
            onChangeText={onChangeText}
          />
          <IconButton icon="add" background="control" label={t("serving.increase")} onPress={() => handleStep("up")} />
        </Row>
      </Row>
      <AmountError error={error} />
      <Row role="radiogroup" aria-label={t("serving.presets")} style={styles.presets}>
        {PRESETS.map(preset => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            size="subtitle"
            isSelected={preset === selectedPreset}
            style={styles.preset}
            onPress={() => onChangeText(preset)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: "center", fontWeight: "700" },
  presets: { gap: spacing.xs },
  preset: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
