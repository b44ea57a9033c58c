import { buildItem, RICE_FIXTURE } from "@test/builders";

import {
  createCustomItem,
  createDatabaseItem,
  createDefaultItem,
  getItemServing,
  OUNCE_PORTION,
  recalculateItem,
} from "../itemValues";
import { calculateMealTotals } from "../totals";

const [BOWL] = RICE_FIXTURE.portions;
const HALF = { numerator: 1, denominator: 2 };
const THIRD = { numerator: 1, denominator: 3 };
const BUN = { id: "bun", name: "Homemade bun", carbsPerServing: 40.5, kcalPerServing: 210, gi: null };

describe("createDatabaseItem", () => {
  it.each([
    ["70 g", { grams: 70 }, 19.6, 91, 14.3],
    ["250 g", { grams: 250 }, 70, 325, 51.1],
    ["2,000 g", { grams: 2000 }, 560, 2600, 408.8],
    ["⅓ bowl", { portion: BOWL, quantity: THIRD }, 18.7, 86.7, 13.7],
  ])("calculates %s of rice", (_, serving, totalCarbsG, totalKcal, glycemicLoad) => {
    const item = createDatabaseItem(RICE_FIXTURE, serving);

    expect(calculateMealTotals([item])).toMatchObject({ totalCarbsG, totalKcal, glycemicLoad });
  });

  it("rounds 14.35 g of carbs up", () => {
    expect(createDatabaseItem({ ...RICE_FIXTURE, carbsPer100g: 4.1 }, { grams: 350 }).carbsG).toBe(14.4);
  });

  it("rounds the grams before calculating from them", () => {
    const item = createDatabaseItem({ ...RICE_FIXTURE, kcalPer100g: 900 }, { portion: BOWL, quantity: THIRD });

    expect(item).toMatchObject({ grams: 66.7, kcal: 600.3 });
  });

  it("leaves the load unrounded", () => {
    expect(createDatabaseItem(RICE_FIXTURE, { grams: 70 }).itemLoad).toBe(14.308);
  });

  it.each([
    ["150 g", { grams: 150 }],
    ["½ rice bowl", { portion: { label: "riceBowl", grams: 210 }, quantity: HALF }],
  ])("stores the serving label %j", (expected, serving) => {
    expect(createDatabaseItem(RICE_FIXTURE, serving).servingLabel).toBe(expected);
  });
});

describe("createManualItem", () => {
  it("uses a GI of 55 when none is given", () => {
    expect(buildItem({ carbsG: 40, gi: null })).toMatchObject({ gi: 55, giIsDefault: true, itemLoad: 22 });
  });

  it("keeps a GI of 0", () => {
    expect(buildItem({ gi: 0 })).toMatchObject({ gi: 0, giIsDefault: false, itemLoad: 0 });
  });
});

describe("createCustomItem", () => {
  it("multiplies one serving by the quantity", () => {
    expect(createCustomItem(BUN, HALF)).toMatchObject({ sourceType: "custom", foodId: "bun", carbsG: 20.3, kcal: 105 });
  });
});

describe("createDefaultItem", () => {
  it.each([
    ["the first portion of a table food", RICE_FIXTURE, "1 bowl"],
    ["one serving of a custom food", BUN, "1 serving"],
  ])("uses %s", (_, food, expected) => {
    expect(createDefaultItem(food).servingLabel).toBe(expected);
  });
});

describe("getItemServing", () => {
  it.each([
    ["grams", { grams: 70 }],
    ["bowls", { portion: BOWL, quantity: THIRD }],
    ["ounces", { portion: OUNCE_PORTION, quantity: HALF }],
  ])("returns a serving that was given in %s", (_, serving) => {
    expect(getItemServing(createDatabaseItem(RICE_FIXTURE, serving), RICE_FIXTURE)).toEqual(serving);
  });

  it("returns the weight when the food no longer has the portion", () => {
    const changedFood = { ...RICE_FIXTURE, portions: [{ label: "cup", grams: 158 }] };

    expect(getItemServing(createDefaultItem(RICE_FIXTURE), changedFood)).toEqual({ grams: 200 });
  });
});

describe("recalculateItem", () => {
  it("applies a table food's current values to the same serving", () => {
    const item = createDatabaseItem(RICE_FIXTURE, { portion: BOWL, quantity: HALF });

    expect(recalculateItem(item, { ...RICE_FIXTURE, carbsPer100g: 30 })).toMatchObject({ grams: 100, carbsG: 30 });
  });

  it("applies a custom food's current values to the same quantity", () => {
    const item = createCustomItem(BUN, HALF);

    expect(recalculateItem(item, { ...BUN, carbsPerServing: 30 }).carbsG).toBe(15);
  });
});
