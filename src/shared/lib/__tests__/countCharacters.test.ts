import { countCharacters } from "../countCharacters";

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
