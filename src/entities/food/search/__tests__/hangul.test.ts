import { convertToKeystrokes, convertToSyllables } from "../hangul";

const FIRST_SYLLABLE = 0xac00;
const SYLLABLE_COUNT = 11_172;

describe("convertToSyllables", () => {
  it("restores every Hangul syllable from its keystrokes", () => {
    const syllables = Array.from({ length: SYLLABLE_COUNT }, (_, index) => String.fromCharCode(FIRST_SYLLABLE + index));

    const changedSyllables = syllables.filter(
      syllable => convertToSyllables(convertToKeystrokes(syllable)) !== syllable,
    );

    expect(changedSyllables).toEqual([]);
  });

  it.each([
    ["ㄷㅏㄹㄱ", "닭"],
    ["ㄷㅏㄹㄱㅑ", "달갸"],
    ["ㄷㅐㅉ", "대ㅉ"],
    ["ㄹㅣㅗㅏㄱ", "리ㅗㅏㄱ"],
  ])("composes %s as %s", (keystrokes, expectedText) => {
    expect(convertToSyllables(keystrokes)).toBe(expectedText);
  });
});
