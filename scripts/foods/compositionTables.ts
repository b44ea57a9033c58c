import path from "node:path";

import { Big } from "big.js";

import { readCsv } from "./readCsv";

/** A source row. Figures stay text, because an empty cell means "not reported" and never 0. */
interface SourceRow {
  carbs: string;
  kcal: string;
  reportCount: number;
  /** Grams of one unit, by the source's portion sequence number. */
  portionGrams: Map<string, Big>;
}

/** Source rows by `sourceRef`. */
export type SourceRows = Map<string, SourceRow>;

type NutrientColumn = "carbohydrate_g" | "energy_kcal";
type PortionColumn = "sequence_number" | "weight_g";

function createSourceRow(row: Record<NutrientColumn, string>, reportCount = 0): SourceRow {
  return { carbs: row.carbohydrate_g, kcal: row.energy_kcal, reportCount, portionGrams: new Map() };
}

function readFndds(directory: string): SourceRows {
  const rows: SourceRows = new Map();
  type FoodColumn = NutrientColumn | "food_code" | "reports_day1" | "reports_day2";
  for (const row of readCsv<FoodColumn>(path.join(directory, "foods.csv"))) {
    rows.set(`fndds:${row.food_code}`, createSourceRow(row, Number(row.reports_day1) + Number(row.reports_day2)));
  }
  for (const row of readCsv<PortionColumn | "food_code">(path.join(directory, "portions.csv"))) {
    rows.get(`fndds:${row.food_code}`)?.portionGrams.set(row.sequence_number, Big(row.weight_g));
  }
  return rows;
}

function readSr28(directory: string): SourceRows {
  const rows: SourceRows = new Map();
  for (const row of readCsv<NutrientColumn | "ndb_number">(path.join(directory, "foods.csv"))) {
    rows.set(`sr28:${row.ndb_number}`, createSourceRow(row));
  }
  const portionRows = readCsv<PortionColumn | "ndb_number" | "amount">(path.join(directory, "portions.csv"));
  for (const row of portionRows.filter(({ amount }) => Number(amount) > 0)) {
    // `weight_g` is the weight of `amount` units.
    rows.get(`sr28:${row.ndb_number}`)?.portionGrams.set(row.sequence_number, Big(row.weight_g).div(row.amount));
  }
  return rows;
}

function readRda(directory: string): SourceRows {
  const rows = readCsv<NutrientColumn | "food_code">(path.join(directory, "foods.csv"));
  return new Map(rows.map(row => [`rda:${row.food_code}`, createSourceRow(row)]));
}

function readMfds(directory: string): SourceRows {
  const rows: SourceRows = new Map();
  type DishColumn = NutrientColumn | "food_code" | "food_weight";
  for (const row of readCsv<DishColumn>(path.join(directory, "dishes_analyzed.csv"))) {
    const sourceRow = createSourceRow(row);
    // A dish has one weight, such as "400g", which serves as its portion 1.
    const grams = /^([\d.]+)g$/.exec(row.food_weight)?.[1];
    if (grams) sourceRow.portionGrams.set("1", Big(grams));
    rows.set(`mfds:${row.food_code}`, sourceRow);
  }
  return rows;
}

export function readCompositionTables(sourceDirectory: string): SourceRows {
  const directory = path.join(sourceDirectory, "composition");
  return new Map([
    ...readFndds(path.join(directory, "usda_fndds_2021_2023")),
    ...readSr28(path.join(directory, "usda_sr28")),
    ...readRda(path.join(directory, "rda_10_4")),
    ...readMfds(path.join(directory, "mfds_dishes_2026_08")),
  ]);
}
