import { createTimestamp, replaceTimestampPart } from "@/shared/lib/dates";
import { setClock, TODAY } from "@test/clock";

import { calculateGrams } from "../itemValues";
import { countExcessNoteCharacters, isInFuture, isValidWeight, resolveMealType } from "../mealRules";

describe("isValidWeight", () => {
  it.each([
    [0, false],
    [0.1, true],
    [2000, true],
    [2000.1, false],
    [NaN, false],
  ])("for %d g is %s", (grams, expected) => {
    expect(isValidWeight(grams)).toBe(expected);
  });

  it.each([
    [10, true],
    [11, false],
  ])("for %d bowls of 200 g is %s", (numerator, expected) => {
    const serving = { portion: { label: "bowl", grams: 200 }, quantity: { numerator, denominator: 1 } };

    expect(isValidWeight(calculateGrams(serving))).toBe(expected);
  });
});

describe("resolveMealType", () => {
  it.each([
    ["01:00", "breakfast"],
    ["10:29", "breakfast"],
    ["10:30", "lunch"],
    ["14:59", "lunch"],
    ["15:00", "dinner"],
    ["20:59", "dinner"],
    ["21:00", "snack"],
  ])("defaults at the wall-clock time %s to %s", (clockTime, expected) => {
    expect(resolveMealType({ mealType: null, eatenAt: `${TODAY}T${clockTime}:00+09:00` })).toBe(expected);
  });

  it("prefers a picked type", () => {
    expect(resolveMealType({ mealType: "snack", eatenAt: `${TODAY}T08:00:00+09:00` })).toBe("snack");
  });
});

describe("isInFuture", () => {
  beforeEach(() => setClock("2026-10-10T00:20", "America/New_York"));

  it.each([
    ["2026-10-10T00:25:00-04:00", false],
    ["2026-10-10T00:25:01-04:00", true],
    ["2026-10-10T13:20:00+09:00", false],
  ])("at 00:20 in New York, for %s is %s", (eatenAt, expected) => {
    expect(isInFuture(eatenAt)).toBe(expected);
  });

  it("is true after picking 23:30 at 00:20", () => {
    const eatenAt = replaceTimestampPart(createTimestamp(new Date()), "time", new Date("2026-10-10T23:30"));

    expect(isInFuture(eatenAt)).toBe(true);
  });

  it("is false after moving 23:30 to yesterday", () => {
    const eatenAt = replaceTimestampPart("2026-10-10T23:30:00-04:00", "date", new Date("2026-10-09T00:20"));

    expect(isInFuture(eatenAt)).toBe(false);
  });
});

describe("countExcessNoteCharacters", () => {
  it.each([
    ["an empty note", "", 0],
    ["500 emoji", "🍚".repeat(500), 0],
    ["500 letters between spaces", ` ${"a".repeat(500)} `, 0],
    ["503 syllables", "밥".repeat(503), 3],
  ])("counts the excess of %s", (_, note, expected) => {
    expect(countExcessNoteCharacters(note)).toBe(expected);
  });
});
