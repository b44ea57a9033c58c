import { findHeadWord, listWordForms, removeStopWords } from "./english";
import { convertToKeystrokes, hasHangul, isConsonantsOnly } from "./hangul";
import { KEY_BOUNDARY, NAME_END, type SearchKeys } from "./searchKeys";

/** Shorter English text occurs inside too many unrelated words: "tea" in "steak". */
const MIN_SUBSTRING_LENGTH = 4;
/** Shorter text spans two words by chance ("naan" in "tuna and"), not for lack of a space ("hotdog"). */
const MIN_JOINED_WORDS_LENGTH = 6;

/** Syllables that name a kind of food at the end of a compound (미역국, 단감), unlike the 치 of 김치. */
const ONE_SYLLABLE_NOUNS = "밥국탕죽떡빵면전찜회묵젓장잼엿차술주즙콩살알감귤무햄";

/** A test that `field` of a food's search keys contains `text`. */
export interface Pattern {
  field: keyof SearchKeys;
  text: string;
}

/** One word of a query. */
export interface Term {
  /** The word and its singular and plural forms. */
  forms: string[];
  /** The keystrokes that all forms start with: "berr" for "berry" and "berries". */
  stem: string;
  /** Each form as it appears in `SearchKeys.words` when it is a whole word. */
  wholeWords: string[];
  wordPrefix: Pattern;
  substring: Pattern;
}

/** A query with every search string built once, so that testing a food allocates none. */
export interface Query {
  terms: Term[];
  /** Every match contains this pattern, which rules out most foods with one test. */
  required: Pattern;
  exactName: string;
  exactAlias: string;
  /** The query as a whole name or alias with its last word in another grammatical number. */
  inflectedKeys: string[];
  headWords: string[];
  prefix: string;
  keystrokePrefix: string;
  /** Whether the query is two or more Hangul consonants and nothing else. */
  isInitials: boolean;
}

/** Korean compounds have no spaces, so a Korean word counts as whole inside one. */
function delimitWord(word: string): string {
  if (!hasHangul(word)) return ` ${word} `;
  if (word.length > 1) return word;
  return ONE_SYLLABLE_NOUNS.includes(word) ? `${word} ` : ` ${word} `;
}

function buildWordPrefixPattern(word: string): Pattern {
  if (isConsonantsOnly(word)) return { field: "initials", text: convertToKeystrokes(word) };
  if (/^[가-힣]/.test(word)) return { field: "keystrokes", text: convertToKeystrokes(word) };
  return { field: "words", text: ` ${word}` };
}

function buildSubstringPattern(word: string): Pattern {
  const isTooShort = /^[a-z\d]+$/.test(word) && word.length < MIN_SUBSTRING_LENGTH;
  if (isTooShort || hasHangul(word)) return buildWordPrefixPattern(word);
  return { field: word.length < MIN_JOINED_WORDS_LENGTH ? "words" : "keystrokes", text: word };
}

function findCommonPrefix(texts: string[]): string {
  let prefix = texts[0] ?? "";
  for (const text of texts) {
    while (!text.startsWith(prefix)) prefix = prefix.slice(0, -1);
  }
  return prefix;
}

function buildTerm(word: string): Term {
  const forms = listWordForms(word);
  return {
    forms,
    stem: convertToKeystrokes(findCommonPrefix(forms)),
    wholeWords: forms.map(delimitWord),
    wordPrefix: buildWordPrefixPattern(word),
    substring: buildSubstringPattern(word),
  };
}

function buildRequiredPattern(terms: Term[], keystrokes: string): Pattern {
  // Nearly every food contains a given letter, so a query of one letter matches only the start of a key.
  if (/^[a-zㄱ-ㅎ]$/.test(keystrokes)) return { field: "keystrokes", text: KEY_BOUNDARY + keystrokes };
  if (isConsonantsOnly(keystrokes)) return { field: "initials", text: keystrokes };

  const stems = terms.map(({ stem }) => stem).filter(stem => !isConsonantsOnly(stem));
  const longestStem = stems.reduce((longest, stem) => (stem.length > longest.length ? stem : longest), "");
  return { field: "keystrokes", text: longestStem };
}

/** `words` must be normalized and not empty. */
export function buildQuery(words: string[]): Query {
  const terms = removeStopWords(words).map(buildTerm);
  const keystrokes = convertToKeystrokes(words.join(""));
  const [, ...inflectedForms] = listWordForms(keystrokes);
  return {
    terms,
    required: buildRequiredPattern(terms, keystrokes),
    exactName: KEY_BOUNDARY + keystrokes + NAME_END,
    exactAlias: KEY_BOUNDARY + keystrokes + KEY_BOUNDARY,
    inflectedKeys: inflectedForms.flatMap(form => [KEY_BOUNDARY + form + NAME_END, KEY_BOUNDARY + form + KEY_BOUNDARY]),
    headWords: listWordForms(findHeadWord(words) ?? "").map(form => `${delimitWord(form).trimEnd()} `),
    prefix: `${KEY_BOUNDARY} ${words.join(" ")}`,
    keystrokePrefix: KEY_BOUNDARY + keystrokes,
    isInitials: isConsonantsOnly(keystrokes) && keystrokes.length > 1,
  };
}
