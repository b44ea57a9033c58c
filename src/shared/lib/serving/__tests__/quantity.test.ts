import * as fc from "fast-check";

import { convertToNumber, divideHalfUp } from "../../numbers/__tests__/integerArithmetic";
import { formatQuantity, getQuantityValue, multiplyByQuantity, parseQuantity } from "../quantity";

fc.configureGlobal({ seed: 1, numRuns: 500 });

const fractionArbitrary = fc.record({ numerator: fc.nat(200), denominator: fc.integer({ min: 1, max: 16 }) });
const decimalArbitrary = fc.nat(50_000).map(thousandths => ({ numerator: thousandths / 1000, denominator: 1 }));

describe("parseQuantity", () => {
  it.each([
    ["2", 2, 1],
    ["1,5", 1.5, 1],
    ["1/3", 1, 3],
    [" 1 / 3 ", 1, 3],
    ["１／３", 1, 3],
    ["⅓", 1, 3],
    ["1 1/2", 3, 2],
    ["1½", 3, 2],
    ["1 ½", 3, 2],
  ])("reads %j as %d/%d", (text, numerator, denominator) => {
    expect(parseQuantity(text)).toEqual({ value: { numerator, denominator } });
  });

  it.each([
    ["", "numberRequired"],
    ["1,200", "ambiguousComma"],
    ["1/0", "numberFormat"],
    ["1/", "numberFormat"],
    ["1/2/3", "numberFormat"],
    ["-1/2", "numberFormat"],
    ["1.5/2", "numberFormat"],
    ["½½", "numberFormat"],
    ["½5", "numberFormat"],
    ["1½0", "numberFormat"],
    ["1¹⁄₂", "numberFormat"],
  ])("rejects %j with %s", (text, error) => {
    expect(parseQuantity(text)).toEqual({ error });
  });
});

describe("formatQuantity", () => {
  it.each([
    [2, 1, "2"],
    [4, 2, "2"],
    [0.5, 1, "½"],
    [2, 6, "⅓"],
    [7, 4, "1¾"],
    [1.2, 1, "1.2"],
    [1e-7, 1, "0.0000001"],
    [3, 8, "3/8"],
  ])("formats %d/%d as %j", (numerator, denominator, expected) => {
    expect(formatQuantity({ numerator, denominator })).toBe(expected);
  });

  it("returns text that parses to the same value", () => {
    fc.assert(
      fc.property(fc.oneof(fractionArbitrary, decimalArbitrary), quantity => {
        const parsedQuantity = parseQuantity(formatQuantity(quantity)).value;

        expect(getQuantityValue(parsedQuantity)).toBe(getQuantityValue(quantity));
      }),
    );
  });
});

describe("multiplyByQuantity", () => {
  it("agrees with integer arithmetic", () => {
    fc.assert(
      fc.property(fc.bigInt(0n, 20_000n), fractionArbitrary, (tenths, quantity) => {
        const expectedTenths = divideHalfUp(tenths * BigInt(quantity.numerator), BigInt(quantity.denominator));

        expect(multiplyByQuantity(convertToNumber(tenths, 1), quantity)).toBe(convertToNumber(expectedTenths, 1));
      }),
    );
  });
});
