import { calculateGrams, isValidWeight, type Serving } from "@/entities/meal";
import { formatAmountInput, type NumberError, parseDecimal, type ParseResult } from "@/shared/lib/numbers";
import { formatQuantity, getQuantityValue, parseQuantity, type Portion, type Quantity } from "@/shared/lib/serving";

/** A custom food has no weight for the grams limit to apply to. */
export const MAX_SERVING_COUNT = 50;

export type ServingError = NumberError | "gramsRange" | "servingCountRange";

/** The picker's fields. Text is kept exactly as typed. */
export interface ServingInput {
  /** Null when the amount is given in grams. */
  portion: Portion | null;
  quantityText: string;
  gramsText: string;
}

export function formatServingInput(serving: Serving): ServingInput {
  if ("grams" in serving) return { portion: null, quantityText: "1", gramsText: formatAmountInput(serving.grams) };
  return { portion: serving.portion, quantityText: formatQuantity(serving.quantity), gramsText: "" };
}

function checkWeight(serving: Serving): ParseResult<Serving, ServingError> {
  return isValidWeight(calculateGrams(serving)) ? { value: serving } : { error: "gramsRange" };
}

export function parseServingInput({
  portion,
  quantityText,
  gramsText,
}: ServingInput): ParseResult<Serving, ServingError> {
  if (portion) {
    const { value: quantity, error } = parseQuantity(quantityText);
    return error ? { error } : checkWeight({ portion, quantity });
  }
  const { value: grams, error } = parseDecimal(gramsText);
  return error ? { error } : checkWeight({ grams });
}

export function parseServingCount(text: string): ParseResult<Quantity, ServingError> {
  const { value: quantity, error } = parseQuantity(text);
  if (error) return { error };
  const count = getQuantityValue(quantity);
  return count > 0 && count <= MAX_SERVING_COUNT ? { value: quantity } : { error: "servingCountRange" };
}

/** Returns the next quantity in `direction`: in halves up to 2 and in whole numbers above, and never below ½. */
export function stepQuantity(text: string, direction: "up" | "down"): string {
  const { value: quantity } = parseQuantity(text);
  if (!quantity) return "1";
  const value = getQuantityValue(quantity);
  const higherValue = value < 2 ? Math.floor(value * 2 + 1) / 2 : Math.floor(value + 1);
  const lowerValue = value <= 2 ? Math.ceil(value * 2 - 1) / 2 : Math.ceil(value - 1);
  const nextValue = direction === "up" ? higherValue : lowerValue;
  return nextValue > 0 ? formatQuantity({ numerator: nextValue, denominator: 1 }) : text;
}
