import { removeStopWords } from "./english";
import { buildQuery, type Pattern, type Query, type Term } from "./query";
import { KEY_BOUNDARY, type SearchableFood, type SearchKeys } from "./searchKeys";

export type MatchTier =
  /** The whole name, spaces aside: "corn bread" for Cornbread. */
  | "exactName"
  /** A whole alias: "aubergine" for Eggplant. */
  | "exactAlias"
  /** A whole key in another word order or grammatical number: "bread rye", "peaches". */
  | "sameWords"
  /** The initial consonants of a whole key: ㅂㄷㅉㄱ for 부대찌개. */
  | "exactInitials"
  /** Whole words that include the name's head word: "rice" for Brown rice, 찌개 for 부대찌개. */
  | "headWord"
  /** Whole words: "rice" for Rice pudding. */
  | "wholeWords"
  /** The start of a key: "pea" for Peach. */
  | "prefix"
  /** The start of a key, ignoring spaces and syllable boundaries: "ryeb" for Rye bread, 붇 or ㅂㄷ for 부대찌개. */
  | "keystrokePrefix"
  /** The starts of words: "chick sou" for Chicken noodle soup, 찍 or ㅉㄱ for 부대찌개. */
  | "wordPrefixes"
  /** The inside of an English word: "berry" for Strawberry. */
  | "substring";

export interface Match<T extends SearchableFood> {
  food: T;
  tier: MatchTier;
  /** How many changes to the typed query this match took, such as a synonym or a dropped word. */
  rewriteCount: number;
}

function hasPattern(keys: SearchKeys, { field, text }: Pattern): boolean {
  return keys[field].includes(text);
}

function includesAny(text: string, searchStrings: string[]): boolean {
  return searchStrings.some(searchString => text.includes(searchString));
}

function hasKeyWithSameWords(keys: SearchKeys, terms: Term[]): boolean {
  return keys.words.split(KEY_BOUNDARY).some(key => {
    const words = removeStopWords(key.trim().split(" "));
    return words.length === terms.length && terms.every(({ forms }) => forms.some(form => words.includes(form)));
  });
}

function findInitialsTier({ initials }: SearchKeys, query: Query): MatchTier {
  if (initials.includes(query.exactAlias)) return "exactInitials";
  return initials.includes(query.keystrokePrefix) ? "keystrokePrefix" : "wordPrefixes";
}

/** Returns the best tier at which `keys` match. `keys` must contain `query.required`. */
function findMatchTier(keys: SearchKeys, query: Query): MatchTier | null {
  if (keys.keystrokes.includes(query.exactName)) return "exactName";
  if (keys.keystrokes.includes(query.exactAlias)) return "exactAlias";
  if (query.isInitials) return findInitialsTier(keys, query);
  if (includesAny(keys.keystrokes, query.inflectedKeys)) return "sameWords";

  const partialTerms = query.terms.filter(term => !includesAny(keys.words, term.wholeWords));
  if (partialTerms.length === 0) {
    if (query.terms.length > 1 && hasKeyWithSameWords(keys, query.terms)) return "sameWords";
    return includesAny(keys.heads, query.headWords) ? "headWord" : "wholeWords";
  }

  if (keys.words.includes(query.prefix)) return "prefix";
  if (keys.keystrokes.includes(query.keystrokePrefix)) return "keystrokePrefix";
  if (partialTerms.every(term => hasPattern(keys, term.wordPrefix))) return "wordPrefixes";
  if (partialTerms.every(term => hasPattern(keys, term.substring))) return "substring";
  return null;
}

/** Returns the foods that may match `query`, at the cost of one `includes` call each. */
export function filterCandidates<T extends SearchableFood>(foods: readonly T[], query: Query): T[] {
  const { field, text } = query.required;
  return foods.filter(food => food.searchKeys[field].includes(text));
}

/** Returns the foods that match all of the normalized `words`, in the order of `foods`. */
export function matchFoods<T extends SearchableFood>(
  foods: readonly T[],
  words: string[],
  rewriteCount = 0,
): Match<T>[] {
  if (words.length === 0) return [];

  const query = buildQuery(words);
  const matches: Match<T>[] = [];
  for (const food of filterCandidates(foods, query)) {
    const tier = findMatchTier(food.searchKeys, query);
    if (tier) matches.push({ food, tier, rewriteCount });
  }
  return matches;
}
