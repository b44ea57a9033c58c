import { Big, type BigSource } from "big.js";

import { roundToTenth } from "@/shared/lib/numbers";
import {
  formatQuantity,
  multiplyByQuantity,
  type Portion,
  type PortionLabel,
  type Quantity,
  SINGLE_QUANTITY,
} from "@/shared/lib/serving";

import type { ItemValues } from "./meal";

export const DEFAULT_GI = 55;

/** Every table food can also be measured in ounces. */
export const OUNCE_PORTION: Portion = { label: "ounce", grams: 28.35 };

/** What an item copies from a bundled food. */
export interface TableFoodValues {
  id: string;
  nameEn: string;
  nameKo: string | null;
  carbsPer100g: number;
  kcalPer100g: number;
  gi: number | null;
  portions: [Portion, ...Portion[]];
}

/** What an item copies from a custom food. */
export interface CustomFoodValues {
  id: string;
  name: string;
  carbsPerServing: number;
  kcalPerServing: number;
  gi: number | null;
}

export type FoodValues = TableFoodValues | CustomFoodValues;

interface TypedValues {
  name: string;
  carbsG: number;
  kcal: number;
  gi: number | null;
}

export type Serving = { portion: Portion; quantity: Quantity } | { grams: number };

type Nutrients = Pick<ItemValues, "carbsG" | "kcal" | "gi" | "giIsDefault" | "itemLoad">;

/** Rounds the carbs and kcal, and leaves the load unrounded. */
export function calculateNutrients(carbs: BigSource, kcal: BigSource, foodGi: number | null): Nutrients {
  const carbsG = roundToTenth(carbs);
  const gi = foodGi ?? DEFAULT_GI;
  return {
    carbsG,
    kcal: roundToTenth(kcal),
    gi,
    giIsDefault: foodGi === null,
    itemLoad: Big(gi).times(carbsG).div(100).toNumber(),
  };
}

export function calculateGrams(serving: Serving): number {
  return "grams" in serving ? serving.grams : multiplyByQuantity(serving.portion.grams, serving.quantity);
}

function describePortion(label: PortionLabel, quantity: Quantity): Pick<ItemValues, "portion" | "servingLabel"> {
  const labelWords = label.replace(/[A-Z]/g, " $&").toLowerCase();
  return { portion: { label, quantity }, servingLabel: `${formatQuantity(quantity)} ${labelWords}` };
}

export function createDatabaseItem(food: TableFoodValues, serving: Serving): ItemValues {
  const grams = calculateGrams(serving);
  const scaleToGrams = (per100g: number): Big => Big(per100g).times(grams).div(100);
  return {
    sourceType: "database",
    foodId: food.id,
    name: food.nameEn,
    nameKo: food.nameKo,
    grams,
    ...("grams" in serving
      ? { portion: null, servingLabel: `${grams} g` }
      : describePortion(serving.portion.label, serving.quantity)),
    ...calculateNutrients(scaleToGrams(food.carbsPer100g), scaleToGrams(food.kcalPer100g), food.gi),
  };
}

export function createManualItem({ name, carbsG, kcal, gi }: TypedValues, quantity = SINGLE_QUANTITY): ItemValues {
  return {
    sourceType: "manual",
    foodId: null,
    name,
    nameKo: null,
    grams: null,
    ...describePortion("serving", quantity),
    ...calculateNutrients(multiplyByQuantity(carbsG, quantity), multiplyByQuantity(kcal, quantity), gi),
  };
}

export function createCustomItem(food: CustomFoodValues, quantity: Quantity): ItemValues {
  const values = { name: food.name, carbsG: food.carbsPerServing, kcal: food.kcalPerServing, gi: food.gi };
  return { ...createManualItem(values, quantity), sourceType: "custom", foodId: food.id };
}

/** Returns one usual portion of `food`. */
export function createDefaultItem(food: FoodValues): ItemValues {
  if ("portions" in food) return createDatabaseItem(food, { portion: food.portions[0], quantity: SINGLE_QUANTITY });
  return createCustomItem(food, SINGLE_QUANTITY);
}

/** Returns the serving of `item` in the portions of `food`, or its weight if `food` no longer has that portion. */
export function getItemServing(item: ItemValues, food: TableFoodValues): Serving {
  const portion = [...food.portions, OUNCE_PORTION].find(({ label }) => label === item.portion?.label);
  return portion && item.portion ? { portion, quantity: item.portion.quantity } : { grams: item.grams ?? 0 };
}

/** Returns the serving of `item` with the current values of `food`. */
export function recalculateItem(item: ItemValues, food: FoodValues): ItemValues {
  if ("portions" in food) return createDatabaseItem(food, getItemServing(item, food));
  return createCustomItem(food, item.portion?.quantity ?? SINGLE_QUANTITY);
}

/** Identifies the food of `item`, whatever its serving. */
export function getFoodKey(item: ItemValues): string {
  return item.foodId ?? `manual:${item.name}`;
}
