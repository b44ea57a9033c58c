import { removeAmounts } from "./amounts";
import { matchWithoutExtraWords } from "./extraWords";
import { hasHangul } from "./hangul";
import { removeKoreanEndings } from "./koreanEndings";
import { type Match, type MatchTier, matchWithSynonyms } from "./matching";
import { splitWords } from "./normalize";
import { filterByQualifiers } from "./qualifiers";
import { isTierAtLeast, type RankingOptions, rankMatches } from "./ranking";
import type { SearchableFood } from "./searchKeys";
import { matchCheonjiinState, matchWithTypo } from "./typos";

/** Bounds the cost of pasted text. A longer name still matches by its prefix. */
const MAX_QUERY_LENGTH = 100;
/** The fallbacks scan the foods several times per word, and a longer text is not the name of a food. */
const MAX_FALLBACK_WORD_COUNT = 6;

interface SearchResult<T> {
  foods: T[];
  /** Whether `foods` match only a corrected or shortened query, and so may be other foods than the one typed. */
  isApproximate: boolean;
}

function hasTierAtLeast(matches: Match<SearchableFood>[], minimumTier: MatchTier): boolean {
  return matches.some(({ tier }) => isTierAtLeast(tier, minimumTier));
}

/** Tries `typedWords` unchanged and then each fallback, and stops at the first step that gives a good match. */
function findMatches<T extends SearchableFood>(
  foods: readonly T[],
  typedWords: string[],
): { matches: Match<T>[]; isApproximate: boolean } {
  // A number may belong to the name ("7up"), so the query is tried as typed before its amount is removed.
  let matches = matchWithSynonyms(foods, typedWords);
  const words = removeKoreanEndings(removeAmounts(typedWords));
  const isShortened = words.join(" ") !== typedWords.join(" ");
  if (isShortened && !hasTierAtLeast(matches, "exactAlias")) matches = matches.concat(matchWithSynonyms(foods, words));
  if (hasTierAtLeast(matches, "wordPrefixes") || words.length > MAX_FALLBACK_WORD_COUNT) {
    return { matches, isApproximate: false };
  }

  const isApproximate = matches.length === 0;
  matches = matches.concat(matchCheonjiinState(foods, words), matchWithTypo(foods, words));
  return { matches: matches.length > 0 ? matches : matchWithoutExtraWords(foods, words), isApproximate };
}

/**
 * Returns up to `options.limit` of `foods` that match `query` in either language, best first.
 * A query in Hangul is ranked by `commonnessKr` whatever `options.language` is.
 */
export function searchFoods<T extends SearchableFood>(
  foods: readonly T[],
  query: string,
  options: RankingOptions,
): SearchResult<T> {
  const words = splitWords(query.trim().slice(0, MAX_QUERY_LENGTH));
  const language = words.some(hasHangul) ? "ko" : options.language;
  // Filtering first keeps every fallback from answering "keto bread" with ordinary bread.
  const qualifiedFoods = filterByQualifiers(foods, words);
  const { matches, isApproximate } = findMatches(qualifiedFoods, words);
  return { foods: rankMatches(matches, { ...options, language }), isApproximate };
}
