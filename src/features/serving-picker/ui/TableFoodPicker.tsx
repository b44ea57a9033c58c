import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { type Food, getSourceTable } from "@/entities/food";
import {
  createDatabaseItem,
  DEFAULT_GI,
  getItemServing,
  type ItemValues,
  type MealItem,
  OUNCE_PORTION,
  useItemText,
} from "@/entities/meal";
import { type Language, useLanguage } from "@/shared/lib/i18n";
import { formatAmount } from "@/shared/lib/numbers";
import { formatPortion, type Portion, SINGLE_QUANTITY } from "@/shared/lib/serving";
import { InputBox, Separator, spacing, useScaledViewport } from "@/shared/ui";

import { formatServingInput, parseServingInput, type ServingInput } from "../model/servingInput";
import { AmountError, isReportedError } from "./AmountError";
import { PickerLayout } from "./PickerLayout";
import { QuantityField } from "./QuantityField";
import { UnitOption } from "./UnitOption";

const GRAMS_INPUT_WIDTH = 104;

/** Ounces are offered in English, and in any language for an item already measured in them. */
function listPortions(food: Food, language: Language, initialItem?: ItemValues): Portion[] {
  const offersOunces = language === "en" || initialItem?.portion?.label === OUNCE_PORTION.label;
  const hasOunces = food.portions.some(({ label }) => label === OUNCE_PORTION.label);
  return offersOunces && !hasOunces ? [...food.portions, OUNCE_PORTION] : food.portions;
}

interface TableFoodPickerProps {
  food: Food;
  /** Supplies the serving that is selected at first. */
  initialItem?: ItemValues;
  changedItem?: MealItem;
}

export function TableFoodPicker({ food, initialItem, changedItem }: TableFoodPickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useScaledViewport();
  const { formatItemName } = useItemText();
  const gramsInput = useRef<TextInput>(null);

  const [input, setInput] = useState(() =>
    formatServingInput(
      initialItem ? getItemServing(initialItem, food) : { portion: food.portions[0], quantity: SINGLE_QUANTITY },
    ),
  );
  const updateInput = (changes: Partial<ServingInput>): void => setInput(current => ({ ...current, ...changes }));
  const { value: serving, error } = parseServingInput(input);
  const item = serving && createDatabaseItem(food, serving);

  function selectUnit(portion: Portion | null): void {
    if (portion) gramsInput.current?.blur();
    else gramsInput.current?.focus();
    updateInput({ portion });
  }

  return (
    <PickerLayout
      title={formatItemName({ name: food.nameEn, nameKo: food.nameKo })}
      giText={t(`gi.${food.giBasis ?? "typical"}`, { gi: food.gi ?? DEFAULT_GI })}
      sourceText={t("serving.source", { source: t(`sourceTable.${getSourceTable(food)}.name`) })}
      item={item}
      changedItem={changedItem}
    >
      <View role="radiogroup" aria-label={t("serving.unit")}>
        {listPortions(food, language, initialItem).map(portion => (
          <View key={portion.label}>
            <UnitOption
              label={formatPortion(portion.label, SINGLE_QUANTITY, t)}
              weightText={`${formatAmount(portion.grams)} g`}
              isSelected={portion.label === input.portion?.label}
              onPress={() => selectUnit(portion)}
            />
            <Separator />
          </View>
        ))}
        <View style={styles.gramsRow}>
          <View style={styles.gramsOption}>
            <UnitOption label={t("serving.grams")} isSelected={!input.portion} onPress={() => selectUnit(null)} />
          </View>
          <InputBox
            ref={gramsInput}
            label={t("serving.gramsInput")}
            unit="g"
            inputMode="decimal"
            selectTextOnFocus
            value={input.portion ? "" : input.gramsText}
            placeholder={input.portion && item?.grams ? formatAmount(item.grams) : undefined}
            isInvalid={!input.portion && isReportedError(error)}
            boxStyle={[styles.gramsBox, { width: GRAMS_INPUT_WIDTH * fontScale }]}
            style={styles.gramsText}
            onFocus={() => updateInput({ portion: null })}
            onChangeText={gramsText => updateInput({ portion: null, gramsText })}
          />
        </View>
      </View>
      {input.portion ? (
        <QuantityField
          label={t("serving.quantity")}
          text={input.quantityText}
          error={error}
          onChangeText={quantityText => updateInput({ quantityText })}
        />
      ) : (
        <AmountError error={error} />
      )}
    </PickerLayout>
  );
}

const styles = StyleSheet.create({
  gramsRow: { flexDirection: "row", alignItems: "center", paddingTop: spacing.sm },
  gramsOption: { flex: 1 },
  gramsBox: { maxWidth: "50%" },
  gramsText: { textAlign: "right" },
});
