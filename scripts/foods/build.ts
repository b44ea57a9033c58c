import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { Big } from "big.js";

import type { Food } from "@/entities/food/model/food";

import { buildFood, type FoodSources } from "./buildFood";
import { readCompositionTables } from "./compositionTables";
import { findTableErrors } from "./findTableErrors";
import { FOOD_TABLE_PATH } from "./foodTable";
import { readGlycemicIndexes } from "./glycemicIndexes";
import { readCsv } from "./readCsv";

const CURATED_DIRECTORY = "data/foods";

function readSources(sourceDirectory: string): FoodSources {
  const conventions = readCsv<"id" | "grams">("data/portion-conventions.csv");
  return {
    sourceRows: readCompositionTables(sourceDirectory),
    conventionGrams: new Map(conventions.map(({ id, grams }) => [id, Big(grams)])),
    glycemicIndexes: readGlycemicIndexes("data/glycemic-index.csv", sourceDirectory),
  };
}

function buildTable(sources: FoodSources): { foods: Food[]; errors: string[] } {
  const foods: Food[] = [];
  const errors: string[] = [];
  const fileNames = readdirSync(CURATED_DIRECTORY).filter(fileName => fileName.endsWith(".csv"));
  for (const fileName of fileNames.sort()) {
    for (const row of readCsv<"source_ref">(path.join(CURATED_DIRECTORY, fileName))) {
      try {
        foods.push(buildFood(row, sources));
      } catch (error) {
        errors.push(`${fileName}: ${row.source_ref}: ${(error as Error).message}`);
      }
    }
  }
  return { foods, errors: [...errors, ...findTableErrors(foods)] };
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const sourceDirectory = process.argv[2] ?? exitWithError("Usage: npm run foods:build -- <source directory>");
const { foods, errors } = buildTable(readSources(sourceDirectory));
if (errors.length > 0) exitWithError(errors.join("\n"));

writeFileSync(FOOD_TABLE_PATH, `[\n${foods.map(food => JSON.stringify(food)).join(",\n")}\n]\n`);
console.log(`Wrote ${foods.length} foods to ${FOOD_TABLE_PATH}`);
