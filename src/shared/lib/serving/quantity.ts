import { Big } from "big.js";

import { convertToHalfWidth, parseDecimal, type ParseResult, roundToTenth } from "../numbers";

/** A number of portions. It is a fraction because ⅓ has no exact decimal form. */
export interface Quantity {
  numerator: number;
  denominator: number;
}

export const SINGLE_QUANTITY: Quantity = { numerator: 1, denominator: 1 };

const FRACTION_GLYPHS = [
  { glyph: "¼", numerator: 1, denominator: 4 },
  { glyph: "⅓", numerator: 1, denominator: 3 },
  { glyph: "½", numerator: 1, denominator: 2 },
  { glyph: "⅔", numerator: 2, denominator: 3 },
  { glyph: "¾", numerator: 3, denominator: 4 },
];

const MIXED_FRACTION = /^(?:(\d{1,4})\s+)?(\d{1,4})\s*[/⁄]\s*([1-9]\d{0,3})$/;

export function getQuantityValue({ numerator, denominator }: Quantity): number {
  return numerator / denominator;
}

/** Returns `value` × `quantity`, rounded to 1 decimal place. */
export function multiplyByQuantity(value: number, quantity: Quantity): number {
  return roundToTenth(Big(value).times(quantity.numerator).div(quantity.denominator));
}

/** Parses a decimal ("1.5") or a fraction ("1/2", "1 1/2", "1½"). */
export function parseQuantity(input: string): ParseResult<Quantity> {
  // Without the spaces, "1½" would become "11⁄2", and "½5" would become "1⁄25".
  const text = convertToHalfWidth(input)
    .replace(/[¼-¾⅐-⅞]/, glyph => ` ${glyph.normalize("NFKC")} `)
    .trim();
  const [, whole = "0", numerator, denominator] = MIXED_FRACTION.exec(text) ?? [];
  if (denominator) {
    return {
      value: { numerator: Number(whole) * Number(denominator) + Number(numerator), denominator: Number(denominator) },
    };
  }
  const { value, error } = parseDecimal(input);
  return error ? { error } : { value: { numerator: value, denominator: 1 } };
}

/** Formats `quantity` as text that `parseQuantity` reads back to the same value. */
export function formatQuantity(quantity: Quantity): string {
  const remainder = Big(quantity.numerator).mod(quantity.denominator);
  const fraction = FRACTION_GLYPHS.find(({ numerator, denominator }) =>
    remainder.times(denominator).eq(numerator * quantity.denominator),
  );
  const value = getQuantityValue(quantity);
  if (fraction) return `${Math.floor(value) || ""}${fraction.glyph}`;
  if (quantity.denominator === 1 || remainder.eq(0)) return Big(value).toFixed();
  return `${quantity.numerator}/${quantity.denominator}`;
}
