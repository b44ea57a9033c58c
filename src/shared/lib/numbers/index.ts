export { roundToTenth, sumToTenth } from "./decimal";
export { formatAmount, formatLoad } from "./formatNumber";
export { convertToHalfWidth, type NumberError, parseDecimal, type ParseResult } from "./parseDecimal";
