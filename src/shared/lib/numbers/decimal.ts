import { Big, type BigSource } from "big.js";

/** Rounds half up to 1 decimal place. */
export function roundToTenth(value: BigSource): number {
  return Big(value).round(1, Big.roundHalfUp).toNumber();
}

/** Adds `values` in decimal arithmetic and rounds the sum to 1 decimal place. */
export function sumToTenth(values: readonly number[]): number {
  return roundToTenth(values.reduce((sum, value) => sum.plus(value), Big(0)));
}
