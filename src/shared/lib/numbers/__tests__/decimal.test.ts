import * as fc from "fast-check";

import { roundToTenth, sumToTenth } from "../decimal";
import { convertToNumber, divideHalfUp, sumIntegers } from "./integerArithmetic";

fc.configureGlobal({ seed: 1, numRuns: 500 });

describe("roundToTenth", () => {
  it.each([
    [0.04, 0],
    [0.05, 0.1],
    [0.25, 0.3],
    [1.45, 1.5],
    [14.35, 14.4],
    [19.949, 19.9],
    [19.95, 20],
  ])("rounds %d to %d", (value, expected) => {
    expect(roundToTenth(value)).toBe(expected);
  });
});

describe("sumToTenth", () => {
  it.each([
    [[], 0],
    [[0.1, 0.2], 0.3],
    [[0.04, 0.04], 0.1],
    [[1.6, 8.45], 10.1],
  ])("sums %j to %d", (values, expected) => {
    expect(sumToTenth(values)).toBe(expected);
  });

  it("agrees with integer arithmetic", () => {
    fc.assert(
      fc.property(fc.array(fc.bigInt(0n, 50_000n)), hundredths => {
        const sum = sumToTenth(hundredths.map(value => convertToNumber(value, 2)));

        expect(sum).toBe(convertToNumber(divideHalfUp(sumIntegers(hundredths), 10n), 1));
      }),
    );
  });
});
