import { type ReactNode, type RefObject, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import type { Form } from "@/shared/lib/form";
import { formatAmount } from "@/shared/lib/numbers";
import { spacing, TextField, type TextFieldProps, useScaledViewport } from "@/shared/ui";

import { NUTRITION_LIMITS, type NutritionError, type NutritionInput, nutritionSchema } from "../model/nutritionInput";

interface NutritionFieldProps extends TextFieldProps {
  form: Form<NutritionInput>;
  name: keyof NutritionInput;
  /** Receives focus on the return key. */
  nextInput?: RefObject<TextInput | null>;
  /** Shown below the field while it is blank. */
  blankHint?: string;
}

function NutritionField({ form, name, nextInput, blankHint, ...props }: NutritionFieldProps): ReactNode {
  const { t } = useTranslation();
  const validateField = ({ value }: { value: string }): NutritionError | undefined =>
    nutritionSchema.shape[name].safeParse(value).error?.issues[0]?.message as NutritionError | undefined;

  return (
    <form.Field name={name} validators={{ onMount: validateField, onChange: validateField }}>
      {({ state: { value, meta }, handleChange, handleBlur }) => {
        const [error] = meta.errors;
        const isMissing = error === "nameRequired" || error === "numberRequired";
        // A missing value is an error only once the user has left the field.
        const isErrorShown = error !== undefined && (!isMissing || meta.isBlurred);
        return (
          <TextField
            value={value}
            inputMode={name === "name" ? "text" : "decimal"}
            enterKeyHint={nextInput ? "next" : "done"}
            submitBehavior={nextInput ? "submit" : "blurAndSubmit"}
            error={isErrorShown ? t(`validation.${error}`, { max: formatAmount(NUTRITION_LIMITS[name]) }) : undefined}
            hint={value.trim() === "" ? blankHint : undefined}
            onChangeText={handleChange}
            onBlur={handleBlur}
            onSubmitEditing={() => nextInput?.current?.focus()}
            {...props}
          />
        );
      }}
    </form.Field>
  );
}

/** `defaultGi` is the value that applies when the GI is left blank. */
export function NutritionFields({ form, defaultGi }: { form: Form<NutritionInput>; defaultGi: number }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useScaledViewport();
  const carbsInput = useRef<TextInput>(null);
  const kcalInput = useRef<TextInput>(null);
  const giInput = useRef<TextInput>(null);

  return (
    <>
      <NutritionField
        form={form}
        name="name"
        label={t("manualItem.name")}
        placeholder={t("manualItem.namePlaceholder")}
        nextInput={carbsInput}
      />
      <View style={[styles.amounts, !isNarrow && styles.columns]}>
        <View style={!isNarrow && styles.column}>
          <NutritionField
            form={form}
            name="carbsG"
            ref={carbsInput}
            label={t("nutrient.totalCarbs")}
            unit="g"
            nextInput={kcalInput}
          />
        </View>
        <View style={!isNarrow && styles.column}>
          <NutritionField
            form={form}
            name="kcal"
            ref={kcalInput}
            label={t("nutrient.calories")}
            unit="kcal"
            nextInput={giInput}
          />
        </View>
      </View>
      <NutritionField
        form={form}
        name="gi"
        ref={giInput}
        label={t("manualItem.gi")}
        blankHint={t("gi.typical", { gi: defaultGi })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { gap: spacing.md },
  columns: { flexDirection: "row" },
  column: { flex: 1 },
});
