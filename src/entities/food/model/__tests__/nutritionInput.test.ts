import { formatNutritionInput, nutritionSchema } from "../nutritionInput";

const VALID_INPUT = { name: "Toast", carbsG: "20", kcal: "100", gi: "50" };

function parseField(field: string, text: string) {
  return nutritionSchema.safeParse({ ...VALID_INPUT, [field]: text });
}

describe("nutritionSchema", () => {
  it.each([
    ["carbsG", "0", 0],
    ["carbsG", "7,5", 7.5],
    ["carbsG", "500", 500],
    ["kcal", "5000", 5000],
    ["gi", "0", 0],
    ["gi", "110", 110],
    ["gi", "", null],
    ["gi", "  ", null],
    ["name", "  Toast ", "Toast"],
    ["name", "{{count}} $t(x) <b>Mom's & co 🍚", "{{count}} $t(x) <b>Mom's & co 🍚"],
  ])("reads %s %j as %j", (field, text, expected) => {
    expect(parseField(field, text).data).toHaveProperty(field, expected);
  });

  it.each([
    ["carbsG", "", "numberRequired"],
    ["carbsG", "500.1", "numberRange"],
    ["carbsG", "-3", "numberFormat"],
    ["carbsG", "12g", "numberFormat"],
    ["kcal", "5000.1", "numberRange"],
    ["kcal", "1,200", "ambiguousComma"],
    ["gi", "111", "numberRange"],
    ["gi", "1e2", "numberFormat"],
    ["name", "   ", "nameRequired"],
  ])("rejects %s %j with %s", (field, text, message) => {
    expect(parseField(field, text).error.issues).toMatchObject([{ path: [field], message }]);
  });

  it.each([
    ["a composed syllable", "밥"],
    ["a decomposed syllable", "밥".normalize("NFD")],
    ["an emoji", "🍚"],
  ])("accepts a name of 80 characters that ends in %s", (_, lastCharacter) => {
    const name = "a".repeat(79) + lastCharacter;

    expect(parseField("name", name).data).toHaveProperty("name", name);
  });

  it("rejects a name of 81 characters", () => {
    expect(parseField("name", `${"a".repeat(80)}밥`).error.issues).toMatchObject([{ message: "nameLength" }]);
  });
});

describe("formatNutritionInput", () => {
  it("leaves the fields of missing values empty", () => {
    expect(formatNutritionInput({})).toEqual({ name: "", carbsG: "", kcal: "", gi: "" });
  });

  it.each([
    { name: "Bun", carbsG: 40.25, kcal: 1200, gi: null },
    { name: "Water", carbsG: 0, kcal: 0, gi: 0 },
    { name: "Tea", carbsG: 0.0000001, kcal: 1, gi: 55 },
  ])("returns text that parses back to %j", values => {
    expect(nutritionSchema.parse(formatNutritionInput(values))).toEqual(values);
  });
});
