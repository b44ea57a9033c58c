import { findLiteralMatch } from "..";

describe("findLiteralMatch", () => {
  it.each([
    ["Peach pie", "PEA", "Pea"],
    ["Crème brûlée", "brulee", "brûlée"],
    ["Cafe\u0301 au lait", "cafe", "Cafe\u0301"],
    ["Mom's stew", "mom’s", "Mom's"],
    ["M&M's", "m&m", "M&M"],
    ["Rye bread", "ryebr", "Rye br"],
    ["Cornbread", "corn bread", "Cornbread"],
    ["Pancake syrup", "3 pancakes", "Pancake"],
    ["참치김치찌개", "김치", "김치"],
    ["부대찌개", "부대ㅉ", "부대찌"],
    ["부대찌개", "붇", "부대"],
    ["바비큐 덮밥", "밥", "밥"],
    ["부대찌개".normalize("NFD"), "찌개", "찌개".normalize("NFD")],
    ["🍕 Friday 🍺", "🍺", "🍺"],
  ])("in %j, marks the query %j as %j", (name, query, expectedText) => {
    const match = findLiteralMatch(name, query);

    expect(match && name.slice(match.start, match.end)).toBe(expectedText);
  });

  it("prefers the start of a word to an earlier occurrence", () => {
    expect(findLiteralMatch("Steak with tea", "tea")).toEqual({ start: 11, end: 14 });
  });

  it.each([
    ["Eggplant", "aubergine"],
    ["Tortilla", "tortila"],
    ["Peach", ""],
    ["Crepe (plain)", "("],
    ["떡", "ㄱ"],
  ])("finds nothing in %j for %j", (name, query) => {
    expect(findLiteralMatch(name, query)).toBeNull();
  });
});
