import { assemble, disassemble, getChoseong } from "es-hangul";

const VOWEL = "ㅗ[ㅏㅐㅣ]|ㅜ[ㅓㅔㅣ]|ㅡㅣ|[ㅏ-ㅣ]";
const FINAL_CONSONANT = "ㄱㅅ|ㄴ[ㅈㅎ]|ㄹ[ㄱㅁㅂㅅㅌㅍㅎ]|ㅂㅅ|(?![ㄸㅃㅉ])[ㄱ-ㅎ]";
/** Only valid syllables, because `assemble` throws on other sequences. A consonant before a vowel starts the next. */
const SYLLABLE_KEYSTROKES = new RegExp(`[ㄱ-ㅎ](?:${VOWEL})(?:(?:${FINAL_CONSONANT})(?![ㅏ-ㅣ]))?`, "g");

/** What a jamo can still become on a Cheonjiin keyboard, which builds vowels by stroke and cycles consonants. */
const CHEONJIIN_SUCCESSORS: Record<string, string[]> = {
  ㅣ: ["ㅏ", "ㅐ", "ㅑ", "ㅒ"],
  ㅏ: ["ㅐ", "ㅑ", "ㅒ"],
  ㅑ: ["ㅒ"],
  ㅓ: ["ㅔ"],
  ㅕ: ["ㅖ"],
  ㅡ: ["ㅜ", "ㅠ"],
  ㅜ: ["ㅠ"],
  ㅠ: ["ㅜㅓ", "ㅜㅔ"],
  ㄱ: ["ㅋ", "ㄲ"],
  ㅋ: ["ㄲ"],
  ㄴ: ["ㄹ"],
  ㄷ: ["ㅌ", "ㄸ"],
  ㅌ: ["ㄸ"],
  ㅂ: ["ㅍ", "ㅃ"],
  ㅍ: ["ㅃ"],
  ㅅ: ["ㅎ", "ㅆ"],
  ㅎ: ["ㅆ"],
  ㅈ: ["ㅊ", "ㅉ"],
  ㅊ: ["ㅉ"],
  ㅇ: ["ㅁ"],
};

export function hasHangul(text: string): boolean {
  return /[ㄱ-ㅣ가-힣]/.test(text);
}

export function isConsonantsOnly(text: string): boolean {
  return /^[ㄱ-ㅎ]+$/.test(text);
}

/**
 * Spells the Hangul of `text` as one jamo per key press and leaves other characters as they are.
 * Every composition state of a word is then a prefix of that word: 붇 (ㅂㅜㄷ) of 부대 (ㅂㅜㄷㅐ).
 */
export function convertToKeystrokes(text: string): string {
  return text.replace(/[ㄱ-ㅣ가-힣]+/g, hangul => disassemble(hangul));
}

/** The inverse of `convertToKeystrokes`. Jamo that form no syllable stay as they are. */
export function convertToSyllables(keystrokes: string): string {
  return keystrokes.replace(SYLLABLE_KEYSTROKES, syllable => assemble([...syllable]));
}

/** Returns the initial consonant of each Hangul syllable in `text`, along with its standalone consonants. */
export function getInitials(text: string): string {
  const hangul = text.replace(/[^ㄱ-ㅎ가-힣]/g, "");
  return convertToKeystrokes(hangul.replace(/[가-힣]+/g, syllables => getChoseong(syllables)));
}

/** Returns what `keystrokes` can become when further presses on a Cheonjiin keyboard replace its last jamo. */
export function listCheonjiinSuccessors(keystrokes: string): string[] {
  const successors = CHEONJIIN_SUCCESSORS[keystrokes.slice(-1)] ?? [];
  return successors.map(jamo => keystrokes.slice(0, -1) + jamo);
}
