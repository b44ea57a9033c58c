/** NFKD would turn the standalone jamo that keyboards produce into conjoining jamo, so it skips them. */
const DECOMPOSABLE_TEXT = /[^ -~ㄱ-ㅣ가-힣]+/g;
/** Accents, variation selectors, soft hyphens and zero-width characters. */
const IGNORED_MARKS = /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200d]/g;
const APOSTROPHES_AND_TRADEMARKS = /['‘’ʼ`´＇™®]/g;
/** ㆍ (after NFKD) and ᆢ, which a Cheonjiin keyboard shows while a vowel is incomplete. */
const CHEONJIIN_DOTS = /[\u119e\u11a2]/g;

const CONJOINING_INITIALS = /[\u1100-\u1112]/g;
const FIRST_CONJOINING_INITIAL = 0x1100;
const STANDALONE_INITIALS = "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ";

/** A run of digits, a run of letters, a percent sign or one pictograph. */
const WORD = /\p{N}+|[\p{L}\p{M}]+|%|\p{So}/gu;

/** Removes the differences of case, accents, character width and Unicode composition from `text`. */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHES_AND_TRADEMARKS, "")
    .replace(DECOMPOSABLE_TEXT, characters => characters.normalize("NFKD"))
    .replace(IGNORED_MARKS, "")
    .replace(CHEONJIIN_DOTS, "")
    .normalize("NFC")
    .replace(CONJOINING_INITIALS, jamo => STANDALONE_INITIALS.charAt(jamo.charCodeAt(0) - FIRST_CONJOINING_INITIAL))
    .toLowerCase();
}

/**
 * Splits a name or a query into folded words, none of which contains whitespace.
 * Punctuation is dropped unless `text` has nothing else, so that a custom food named "???" can be found.
 */
export function splitWords(text: string): string[] {
  const words = foldText(text)
    .replace(/&| n(?= )/g, " and ")
    .match(WORD);
  return words ?? text.match(/\S+/g) ?? [];
}
