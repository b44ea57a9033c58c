import { Big } from "big.js";

import type { LocalDay } from "@/shared/lib/dates";
import { roundToTenth, sumToTenth } from "@/shared/lib/numbers";

import { type Band, DAY_THRESHOLDS, getLoadBand, MEAL_THRESHOLDS } from "./band";
import type { ItemValues, Meal } from "./meal";

export type Totals = Pick<Meal, "totalCarbsG" | "totalKcal" | "glycemicLoad">;

export type MealTotals = Totals & { band: Band };

/** A day without meals has no band. */
type DayTotals = Totals & { band: Band | null };

export interface DiaryDay extends DayTotals {
  localDay: LocalDay;
  /** Newest first. */
  meals: Meal[];
  unreadableCount: number;
}

interface WeekSummary {
  totalCarbsG: number;
  /** Per day that has a meal. */
  averageCarbsG: number;
  loggedDayCount: number;
  mealCounts: Record<Band, number>;
}

export function calculateMealTotals(items: readonly Pick<ItemValues, "carbsG" | "kcal" | "itemLoad">[]): MealTotals {
  const glycemicLoad = sumToTenth(items.map(item => item.itemLoad));
  return {
    totalCarbsG: sumToTenth(items.map(item => item.carbsG)),
    totalKcal: sumToTenth(items.map(item => item.kcal)),
    glycemicLoad,
    band: getLoadBand(glycemicLoad, MEAL_THRESHOLDS),
  };
}

export function calculateDayTotals(meals: readonly Totals[]): DayTotals {
  const glycemicLoad = sumToTenth(meals.map(meal => meal.glycemicLoad));
  return {
    totalCarbsG: sumToTenth(meals.map(meal => meal.totalCarbsG)),
    totalKcal: sumToTenth(meals.map(meal => meal.totalKcal)),
    glycemicLoad,
    band: meals.length > 0 ? getLoadBand(glycemicLoad, DAY_THRESHOLDS) : null,
  };
}

export function summarizeWeek(days: readonly DiaryDay[]): WeekSummary {
  const meals = days.flatMap(day => day.meals);
  const countMeals = (band: Band): number => meals.filter(meal => meal.band === band).length;
  const totalCarbsG = sumToTenth(days.map(day => day.totalCarbsG));
  const loggedDayCount = days.filter(day => day.meals.length > 0).length;
  return {
    totalCarbsG,
    averageCarbsG: loggedDayCount > 0 ? roundToTenth(Big(totalCarbsG).div(loggedDayCount)) : 0,
    loggedDayCount,
    mealCounts: { low: countMeals("low"), medium: countMeals("medium"), high: countMeals("high") },
  };
}
