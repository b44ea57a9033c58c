import * as fc from "fast-check";

import { convertToNumber, divideHalfUp, sumIntegers } from "@/shared/lib/numbers/__tests__/integerArithmetic";
import { RICE_FIXTURE } from "@test/builders";

import { createDatabaseItem } from "../itemValues";
import { calculateDayTotals, calculateMealTotals } from "../totals";

fc.configureGlobal({ seed: 1, numRuns: 300 });

/** Half of the values are multiples of `step`, whose products often fall exactly on a rounding boundary. */
function createAmountArbitrary(max: bigint, step: bigint) {
  const multiples = fc.bigInt(0n, max / step).map(factor => factor * step);
  return fc.oneof(fc.bigInt(0n, max), multiples);
}

const inputArbitrary = fc.record({
  carbsPer100gTenths: fc.bigInt(0n, 1000n),
  kcalPer100g: fc.bigInt(0n, 900n),
  gi: fc.option(createAmountArbitrary(110n, 25n)),
  portionGramsTenths: createAmountArbitrary(2000n, 500n),
  numerator: fc.bigInt(1n, 4n),
  denominator: fc.bigInt(1n, 4n),
});
const mealArbitrary = fc.array(inputArbitrary, { minLength: 1, maxLength: 30 });
const dayArbitrary = fc.array(fc.array(inputArbitrary, { minLength: 1, maxLength: 2 }), { minLength: 1, maxLength: 6 });

function createItem(input) {
  const food = {
    ...RICE_FIXTURE,
    carbsPer100g: convertToNumber(input.carbsPer100gTenths, 1),
    kcalPer100g: Number(input.kcalPer100g),
    gi: input.gi === null ? null : Number(input.gi),
  };
  return createDatabaseItem(food, {
    portion: { label: "bowl", grams: convertToNumber(input.portionGramsTenths, 1) },
    quantity: { numerator: Number(input.numerator), denominator: Number(input.denominator) },
  });
}

function calculateExpectedItem(input) {
  const gramsTenths = divideHalfUp(input.portionGramsTenths * input.numerator, input.denominator);
  const carbsTenths = divideHalfUp(input.carbsPer100gTenths * gramsTenths, 1000n);
  const kcalTenths = divideHalfUp(input.kcalPer100g * gramsTenths, 100n);
  return { gramsTenths, carbsTenths, kcalTenths, loadThousandths: (input.gi ?? 55n) * carbsTenths };
}

function calculateExpectedLoadTenths(inputs) {
  return divideHalfUp(sumIntegers(inputs.map(input => calculateExpectedItem(input).loadThousandths)), 100n);
}

function getExpectedBand(loadTenths: bigint, lowMaxTenths: bigint, highMinTenths: bigint) {
  if (loadTenths >= highMinTenths) return "high";
  return loadTenths > lowMaxTenths ? "medium" : "low";
}

function calculateExpectedSums(inputs) {
  const items = inputs.map(calculateExpectedItem);
  return {
    totalCarbsG: convertToNumber(sumIntegers(items.map(item => item.carbsTenths)), 1),
    totalKcal: convertToNumber(sumIntegers(items.map(item => item.kcalTenths)), 1),
  };
}

describe("agreement with integer arithmetic", () => {
  it("holds for an item", () => {
    fc.assert(
      fc.property(inputArbitrary, input => {
        const expected = calculateExpectedItem(input);

        expect(createItem(input)).toMatchObject({
          grams: convertToNumber(expected.gramsTenths, 1),
          carbsG: convertToNumber(expected.carbsTenths, 1),
          kcal: convertToNumber(expected.kcalTenths, 1),
          itemLoad: convertToNumber(expected.loadThousandths, 3),
        });
      }),
    );
  });

  it("holds for a meal", () => {
    fc.assert(
      fc.property(mealArbitrary, inputs => {
        const loadTenths = calculateExpectedLoadTenths(inputs);

        expect(calculateMealTotals(inputs.map(createItem))).toEqual({
          ...calculateExpectedSums(inputs),
          glycemicLoad: convertToNumber(loadTenths, 1),
          band: getExpectedBand(loadTenths, 100n, 200n),
        });
      }),
    );
  });

  it("holds for a day", () => {
    fc.assert(
      fc.property(dayArbitrary, meals => {
        const loadTenths = sumIntegers(meals.map(calculateExpectedLoadTenths));

        expect(calculateDayTotals(meals.map(inputs => calculateMealTotals(inputs.map(createItem))))).toEqual({
          ...calculateExpectedSums(meals.flat()),
          glycemicLoad: convertToNumber(loadTenths, 1),
          band: getExpectedBand(loadTenths, 800n, 1200n),
        });
      }),
    );
  });
});
