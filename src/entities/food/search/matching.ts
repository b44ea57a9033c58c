import { removeStopWords } from "./english";
import { buildQuery, type Pattern, type Query, type Term } from "./query";
import { KEY_BOUNDARY, NAME_END, type SearchableFood, type SearchKeys } from "./searchKeys";
import { listSynonymVariants } from "./synonyms";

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
  /** Whether the query occurs in the food's names, rather than only in its aliases. */
  isInName: boolean;
  /** Changes to the typed query behind this match, such as a synonym. An unlikely change counts as several. */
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

function isQueryInName({ keystrokes, initials }: SearchKeys, query: Query): boolean {
  if (query.isInitials) return initials.indexOf(query.required.text) < initials.indexOf(KEY_BOUNDARY, 1);
  const names = keystrokes.slice(0, keystrokes.lastIndexOf(NAME_END));
  return names.includes(query.required.text) && query.terms.every(({ stem }) => names.includes(stem));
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
    if (tier) matches.push({ food, tier, isInName: isQueryInName(food.searchKeys, query), rewriteCount });
  }
  return matches;
}

/** Like `matchFoods`, adding the matches of each synonym variant of `words`. A food may occur more than once. */
export function matchWithSynonyms<T extends SearchableFood>(
  foods: readonly T[],
  words: string[],
  rewriteCount = 0,
): Match<T>[] {
  const synonymMatches = listSynonymVariants(words).flatMap(variant => matchFoods(foods, variant, rewriteCount + 1));
  return matchFoods(foods, words, rewriteCount).concat(synonymMatches);
}
