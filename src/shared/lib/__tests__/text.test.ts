import { countCharacters, truncateName } from "../text";

describe("countCharacters", () => {
  it.each([
    ["empty text", "", 0],
    ["Latin letters", "rice", 4],
    ["composed Hangul", "쌀밥", 2],
    ["decomposed Hangul", "쌀밥".normalize("NFD"), 2],
    ["a surrogate pair", "🍚", 1],
  ])("counts the characters of %s", (_, text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});

it("keeps a name of 40 characters whole", () => {
  expect(truncateName("밥".repeat(40))).toBe("밥".repeat(40));
});

it("shortens a longer name without splitting an emoji", () => {
  expect(truncateName("🍚".repeat(41))).toBe(`${"🍚".repeat(40)}…`);
});
