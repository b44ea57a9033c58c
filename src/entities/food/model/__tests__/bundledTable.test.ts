import { readdirSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { PORTION_LABELS } from "@/shared/lib/serving/portion";

import foodTable from "../../../../../assets/data/foods.json";
import { readCsv } from "../../../../../scripts/foods/readCsv";
import { listCommonFoods } from "../commonFoods";
import type { Food } from "../food";
import { getSourceTable, SOURCE_TABLES } from "../sourceTable";

const FOODS = foodTable as Food[];
const DATA_DIRECTORY = path.join(__dirname, "../../../../../data");

/** The sum of `reports_day1` and `reports_day2` over FNDDS 2021-2023, without baby food, formula and human milk. */
const TOTAL_REPORT_COUNT = 186_350;

const nameSchema = z.string().min(1).max(80);
const commonnessSchema = z.int().min(0).max(5);
const foodSchema = z.strictObject({
  id: z.string().regex(/^[\w-]+$/),
  nameEn: nameSchema,
  nameKo: nameSchema,
  carbsPer100g: z.number(),
  kcalPer100g: z.number(),
  gi: z.int().nullable(),
  giBasis: z.enum(["same", "similar"]).nullable(),
  portions: z
    .array(z.strictObject({ label: z.enum(PORTION_LABELS), grams: z.number() }))
    .min(1)
    .max(4),
  sourceRef: z.templateLiteral([z.enum(SOURCE_TABLES), ":", z.string().min(1)]),
  aliases: z.array(nameSchema),
  commonnessUs: commonnessSchema,
  commonnessKr: commonnessSchema,
  reportCount: z.int().nonnegative(),
  // The search tests compare `searchKeys` with keys rebuilt from the names and aliases.
  searchKeys: z.unknown(),
});

/** Returns the English names of the foods that satisfy `predicate`, so that a failure names them. */
function listMatchingNames(predicate: (food: Food) => boolean): string[] {
  return FOODS.filter(predicate).map(food => food.nameEn);
}

function findDuplicates(values: string[]): string[] {
  return [...values].sort().filter((value, index, sortedValues) => value === sortedValues[index - 1]);
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

function readCuratedRows() {
  const directory = path.join(DATA_DIRECTORY, "foods");
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith(".csv"))
    .sort()
    .flatMap(fileName =>
      readCsv<"source_ref" | "name_en" | "name_ko" | "portions" | "gi_id">(path.join(directory, fileName)),
    );
}

function listUnusedIds(fileName: string, usedIds: string[]): string[] {
  const ids = readCsv<"id">(path.join(DATA_DIRECTORY, fileName)).map(row => row.id);
  return ids.filter(id => !usedIds.includes(id));
}

describe("the bundled table's rows", () => {
  it("match the schema", () => {
    expect(z.array(foodSchema).safeParse(foodTable).error).toBeUndefined();
  });

  it("have unique ids", () => {
    expect(findDuplicates(FOODS.map(food => food.id))).toEqual([]);
  });

  it("have the ids and names of data/foods", () => {
    const expectedRows = readCuratedRows().map(row => [row.source_ref.replace(":", "-"), row.name_en, row.name_ko]);

    expect(FOODS.map(food => [food.id, food.nameEn, food.nameKo])).toEqual(expectedRows);
  });

  it.each([
    ["carbsPer100g", 100],
    // RDA publishes more than 900 kcal for some oils.
    ["kcalPer100g", 930],
  ] as const)("have %s between 0 and %d", (field, maximum) => {
    expect(listMatchingNames(food => food[field] < 0 || food[field] > maximum)).toEqual([]);
  });
});

describe("the bundled table's names", () => {
  it.each(["nameEn", "nameKo"] as const)("are unique in %s, ignoring case, spaces and punctuation", field => {
    expect(findDuplicates(FOODS.map(food => normalizeName(food[field])))).toEqual([]);
  });

  it("give each alias to one food", () => {
    expect(findDuplicates(FOODS.flatMap(food => food.aliases.map(normalizeName)))).toEqual([]);
  });

  it("have Hangul in every Korean name", () => {
    expect(listMatchingNames(food => !/[가-힣]/.test(food.nameKo))).toEqual([]);
  });

  it.each(["NFS", "NS as to", "_"])("do not contain the source notation %j", notation => {
    expect(listMatchingNames(food => food.nameEn.includes(notation) || food.nameKo.includes(notation))).toEqual([]);
  });
});

describe("the bundled table's portions", () => {
  it("weigh more than 0 g and at most 1,500 g", () => {
    expect(listMatchingNames(food => food.portions.some(({ grams }) => grams <= 0 || grams > 1500))).toEqual([]);
  });

  it("do not repeat a label within a food", () => {
    expect(listMatchingNames(food => findDuplicates(food.portions.map(({ label }) => label)).length > 0)).toEqual([]);
  });

  it("use every portion convention", () => {
    const references = readCuratedRows().flatMap(row => row.portions.match(/(?<==)[a-z-]+/g) ?? []);

    expect(listUnusedIds("portion-conventions.csv", references)).toEqual([]);
  });
});

describe("the bundled table's GI values", () => {
  it("are between 0 and 110", () => {
    expect(listMatchingNames(({ gi }) => gi !== null && (gi < 0 || gi > 110))).toEqual([]);
  });

  it("are 0 only below 1 g of carbs per 100 g", () => {
    expect(listMatchingNames(food => food.gi === 0 && food.carbsPer100g >= 1)).toEqual([]);
  });

  it("are present exactly when a basis is", () => {
    expect(listMatchingNames(food => (food.gi === null) !== (food.giBasis === null))).toEqual([]);
  });

  it("cover at least 90% of the foods with 5 g of carbs or more per 100 g", () => {
    const carbFoods = FOODS.filter(food => food.carbsPer100g >= 5);

    expect(carbFoods.filter(food => food.gi !== null).length / carbFoods.length).toBeGreaterThanOrEqual(0.9);
  });

  it("use every cited value", () => {
    const giIds = readCuratedRows().map(row => row.gi_id);

    expect(listUnusedIds("glycemic-index.csv", giIds)).toEqual([]);
  });
});

describe("the bundled table's selection", () => {
  it("has at least 3,000 foods", () => {
    expect(FOODS.length).toBeGreaterThanOrEqual(3000);
  });

  it.each([
    [2000, ["fndds"]],
    [900, ["rda", "mfds"]],
    [50, ["sr28"]],
  ])("has at least %d foods from %j", (minimumCount, sourceTables) => {
    const foods = FOODS.filter(food => sourceTables.includes(getSourceTable(food)));

    expect(foods.length).toBeGreaterThanOrEqual(minimumCount);
  });

  it("covers at least 88% of the US survey's reports", () => {
    const reportCount = FOODS.reduce((sum, food) => sum + food.reportCount, 0);

    expect(reportCount / TOTAL_REPORT_COUNT).toBeGreaterThanOrEqual(0.88);
  });

  it.each(["en", "ko"] as const)("has 20 to 30 common foods for the language %s", language => {
    const foodCount = listCommonFoods(FOODS, language).length;

    expect(foodCount).toBeGreaterThanOrEqual(20);
    expect(foodCount).toBeLessThanOrEqual(30);
  });

  it("takes Cooked white rice from FNDDS 56205008, with GI 73", () => {
    const rice = FOODS.find(food => food.nameEn === "Cooked white rice");

    expect(rice).toMatchObject({ sourceRef: "fndds:56205008", carbsPer100g: 27.99, gi: 73 });
  });

  it("takes 쌀밥 from the short-grain RDA row, with a 210 g rice bowl", () => {
    const rice = FOODS.find(food => food.nameKo === "쌀밥");

    expect(rice).toMatchObject({
      sourceRef: "rda:A013000A039a",
      carbsPer100g: 32.86,
      portions: [{ label: "riceBowl", grams: 210 }],
    });
  });
});
