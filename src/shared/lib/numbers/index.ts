export { roundToTenth, sumToTenth } from "./decimal";
export { formatAmount, formatAmountInput, formatLoad } from "./formatNumber";
export { convertToHalfWidth, type NumberError, parseDecimal, type ParseResult } from "./parseDecimal";
