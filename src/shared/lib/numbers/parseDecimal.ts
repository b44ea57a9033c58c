export type NumberError = "numberRequired" | "numberFormat" | "ambiguousComma";

export type ParseResult<Value, Code extends string = NumberError> =
  { value: Value; error?: undefined } | { value?: undefined; error: Code };

/** Empty, or only the separator with which ".5" starts. */
const NO_DIGITS = /^[.,]?$/;
/** "1,200" is 1200 with a thousands separator and 1.2 with a decimal comma. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_DECIMAL = /^\d{1,3}(,\d{3}){1,4}\.\d*$/;
/** The digit limit keeps every result finite. */
const PLAIN_DECIMAL = /^\d{0,15}(?:[.,]\d*)?$/;

/** Converts full-width characters to ASCII. NFKC on the whole of `text` would also turn "10²" into "102". */
export function convertToHalfWidth(text: string): string {
  return text.replace(/[！-～]/g, character => character.normalize("NFKC"));
}

/** Parses a non-negative number as people type it: with a point or a comma, outer spaces or full-width digits. */
export function parseDecimal(input: string): ParseResult<number> {
  const text = convertToHalfWidth(input).trim();
  if (NO_DIGITS.test(text)) return { error: "numberRequired" };
  if (AMBIGUOUS_COMMA.test(text)) return { error: "ambiguousComma" };
  if (GROUPED_DECIMAL.test(text)) return { value: Number(text.replaceAll(",", "")) };
  if (PLAIN_DECIMAL.test(text)) return { value: Number(text.replace(",", ".")) };
  return { error: "numberFormat" };
}
