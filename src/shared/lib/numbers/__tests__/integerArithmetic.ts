// A reference for the app's decimal arithmetic that shares no code with it.

/** Both operands must be non-negative. */
export function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + divisor) / (2n * divisor);
}

export function sumIntegers(values: bigint[]): bigint {
  return values.reduce((sum, value) => sum + value, 0n);
}

/** Converts a fixed-point integer: 144n with 1 decimal place is 14.4. */
export function convertToNumber(scaledValue: bigint, decimalPlaces: number): number {
  return Number(`${scaledValue}e-${decimalPlaces}`);
}
