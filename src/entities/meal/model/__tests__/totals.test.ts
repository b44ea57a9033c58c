import { buildItem } from "@test/builders";

import { calculateDayTotals, calculateMealTotals, summarizeWeek } from "../totals";

/** Every item has a GI of 50. */
function calculateTotalsForCarbs(itemCarbs: number[]) {
  return calculateMealTotals(itemCarbs.map(carbsG => buildItem({ carbsG, gi: 50 })));
}

function buildDay(mealCarbs: number[]) {
  const meals = mealCarbs.map(carbsG => calculateTotalsForCarbs([carbsG]));
  return { meals, ...calculateDayTotals(meals) };
}

describe("calculateMealTotals", () => {
  it.each([
    [[0], 0, "low"],
    [[20], 10, "low"],
    [[3.2, 16.9], 10.1, "medium"],
    [[30], 15, "medium"],
    [[19.9, 19.9], 19.9, "medium"],
    [[39.9], 20, "high"],
    [[40], 20, "high"],
  ])("rates carbs of %j at GI 50 as %d, %s", (itemCarbs, glycemicLoad, band) => {
    expect(calculateTotalsForCarbs(itemCarbs)).toMatchObject({ glycemicLoad, band });
  });

  it("takes the band from the rounded load", () => {
    const totals = calculateMealTotals([buildItem({ carbsG: 25.1, gi: 40 })]);

    expect(totals).toMatchObject({ glycemicLoad: 10, band: "low" });
  });

  it("sums 0.1 g and 0.2 g to exactly 0.3 g", () => {
    expect(calculateTotalsForCarbs([0.1, 0.2]).totalCarbsG).toBe(0.3);
  });
});

describe("calculateDayTotals", () => {
  it.each([
    [[], 0, null],
    [[0], 0, "low"],
    [[24.6, 39.7, 15.7], 80, "low"],
    [[80.1], 80.1, "medium"],
    [[119.9], 119.9, "medium"],
    [[30.4, 33.8, 55.8], 120, "high"],
  ])("rates meal loads of %j as %d, %s", (mealLoads, glycemicLoad, band) => {
    const meals = mealLoads.map(load => ({ totalCarbsG: 0, totalKcal: 0, glycemicLoad: load }));

    expect(calculateDayTotals(meals)).toMatchObject({ glycemicLoad, band });
  });
});

describe("summarizeWeek", () => {
  it("averages over the days that have a meal, including a meal without carbs", () => {
    const days = [[60], [0], [], [], [], [], []].map(buildDay);

    expect(summarizeWeek(days)).toMatchObject({ totalCarbsG: 60, averageCarbsG: 30, loggedDayCount: 2 });
  });

  it("rounds the average half up", () => {
    expect(summarizeWeek([[14.3], [14.4]].map(buildDay)).averageCarbsG).toBe(14.4);
  });

  it("averages a week without meals to 0", () => {
    expect(summarizeWeek([buildDay([])])).toMatchObject({ averageCarbsG: 0, loggedDayCount: 0 });
  });

  it("counts the meals of each band", () => {
    const days = [buildDay([10, 30, 50]), buildDay([5, 20, 40])];

    expect(summarizeWeek(days).mealCounts).toEqual({ low: 3, medium: 1, high: 2 });
  });
});
