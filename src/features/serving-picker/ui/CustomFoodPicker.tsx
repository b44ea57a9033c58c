import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { CustomFood } from "@/entities/food";
import { createCustomItem, DEFAULT_GI, type ItemValues, type MealItem } from "@/entities/meal";
import { formatQuantity, SINGLE_QUANTITY } from "@/shared/lib/serving";

import { parseServingCount } from "../model/servingInput";
import { PickerLayout } from "./PickerLayout";
import { QuantityField } from "./QuantityField";

interface CustomFoodPickerProps {
  food: CustomFood;
  /** Supplies the serving that is selected at first. */
  initialItem?: ItemValues;
  changedItem?: MealItem;
}

export function CustomFoodPicker({ food, initialItem, changedItem }: CustomFoodPickerProps): ReactNode {
  const { t } = useTranslation();
  const [quantityText, setQuantityText] = useState(formatQuantity(initialItem?.portion?.quantity ?? SINGLE_QUANTITY));
  const { value: quantity, error } = parseServingCount(quantityText);

  return (
    <PickerLayout
      title={food.name}
      giText={t(food.gi === null ? "gi.typical" : "gi.own", { gi: food.gi ?? DEFAULT_GI })}
      sourceText={t("serving.customSource")}
      item={quantity && createCustomItem(food, quantity)}
      changedItem={changedItem}
    >
      <QuantityField
        label={t("serving.servingCount")}
        text={quantityText}
        error={error}
        onChangeText={setQuantityText}
      />
    </PickerLayout>
  );
}
