import { readFileSync } from "node:fs";

import type { Food } from "@/entities/food/model/food";

export const FOOD_TABLE_PATH = "assets/data/foods.json";

export function readFoodTable(): Food[] {
  return JSON.parse(readFileSync(FOOD_TABLE_PATH, "utf8")) as Food[];
}
