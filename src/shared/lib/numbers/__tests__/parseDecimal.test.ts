import * as fc from "fast-check";

import { parseDecimal } from "../parseDecimal";

fc.configureGlobal({ seed: 1, numRuns: 500 });

describe("parseDecimal", () => {
  it.each([
    ["7.5", 7.5],
    ["7,5", 7.5],
    [" 7.5 ", 7.5],
    ["７.５", 7.5],
    ["　７．５　", 7.5],
    ["７，５", 7.5],
    [".5", 0.5],
    ["12.", 12],
    ["0", 0],
    ["007", 7],
    ["0,200", 0.2],
    ["1,20", 1.2],
    ["1,200.5", 1200.5],
  ])("reads %j as %d", (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  it.each(["", "  ", ".", ","])("asks for a number in %j", text => {
    expect(parseDecimal(text)).toEqual({ error: "numberRequired" });
  });

  it.each(["1,200", "12,500", "１，２００"])("reports the comma of %j as ambiguous", text => {
    expect(parseDecimal(text)).toEqual({ error: "ambiguousComma" });
  });

  it.each(["1.2.3", "12g", "1e2", "-3", "+3", "1 2", "0x10", "Infinity", "1.200,5", "½", "10²", "①"])(
    "rejects %j",
    text => {
      expect(parseDecimal(text)).toEqual({ error: "numberFormat" });
    },
  );

  it("rejects digits that would overflow to Infinity", () => {
    expect(parseDecimal("9".repeat(400))).toEqual({ error: "numberFormat" });
  });

  it("reads any amount with 2 decimal places and either separator", () => {
    fc.assert(
      fc.property(fc.nat(500_000), fc.constantFrom(".", ","), (hundredths, separator) => {
        const text = (hundredths / 100).toFixed(2).replace(".", separator);

        expect(parseDecimal(text)).toEqual({ value: hundredths / 100 });
      }),
    );
  });

  it("returns an error or a finite, non-negative value for any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0159７.,-e ") }), text => {
        const { value, error } = parseDecimal(text);

        expect(error !== undefined || (Number.isFinite(value) && value >= 0)).toBe(true);
      }),
    );
  });
});
