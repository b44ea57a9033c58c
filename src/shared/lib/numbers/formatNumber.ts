import { Big } from "big.js";

import { roundToTenth } from "./decimal";

// English and Korean write numbers alike.
const amountFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 3 });
const loadFormat = new Intl.NumberFormat("en-US", { minimumFractionDigits: 1 });

/** Formats grams, kcal or a count without trailing zeros: "1,046", "28.35". */
export function formatAmount(value: number): string {
  return amountFormat.format(value);
}

/** Formats `value` for a text field: without grouping or an exponent, and empty for null. */
export function formatAmountInput(value: number | null = null): string {
  return value === null ? "" : Big(value).toFixed();
}

/** Formats a glycemic load with exactly 1 decimal place: "22.0". */
export function formatLoad(value: number): string {
  return loadFormat.format(roundToTenth(value));
}
