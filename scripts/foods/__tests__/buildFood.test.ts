import { Big } from "big.js";
import { buildFood } from "../buildFood";

const SOURCE_ROW = { carbs: "27.99", kcal: "129", reportCount: 7, portionGrams: new Map([["1", Big(158)]]) };
const SOURCES = {
  sourceRows: new Map([
    ["fndds:1", SOURCE_ROW],
    ["fndds:2", { ...SOURCE_ROW, carbs: "" }],
  ]),
  conventionGrams: new Map(),
  glycemicIndexes: new Map([["white-rice", 73]]),
};
const CURATED_ROW = {
  source_ref: "fndds:1",
  name_en: "Cooked white rice",
  name_ko: "쌀밥",
  aliases: "",
  portions: "cup=#1",
  gi_id: "white-rice",
  gi_basis: "same",
  commonness_us: "5",
  commonness_kr: "3",
};

describe("buildFood", () => {
  it("reads every figure from the sources", () => {
    expect(buildFood(CURATED_ROW, SOURCES)).toMatchObject({
      carbsPer100g: 27.99,
      kcalPer100g: 129,
      gi: 73,
      portions: [{ label: "cup", grams: 158 }],
    });
  });

  it.each([
    ["an unknown source_ref", { source_ref: "fndds:3" }, "in no source table"],
    ["a source row without carbs", { source_ref: "fndds:2" }, "no carbohydrate"],
    ["an unknown gi_id", { gi_id: "brown-rice" }, 'gi_id "brown-rice" is unknown'],
    ["an unknown portion weight", { portions: "cup=#2" }, "unknown weight reference"],
    ["an unknown portion label", { portions: "bucket=#1" }, "unknown label"],
  ])("throws on %s", (_, fields, expectedMessage) => {
    expect(() => buildFood({ ...CURATED_ROW, ...fields }, SOURCES)).toThrow(expectedMessage);
  });
});
