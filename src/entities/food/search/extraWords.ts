import { findHeadWord, removeStopWords } from "./english";
import { convertToKeystrokes, isConsonantsOnly } from "./hangul";
import { type Match, type MatchTier, matchWithSynonyms } from "./matching";
import { isTierAtLeast } from "./ranking";
import { hasWordPrefix, type SearchableFood } from "./searchKeys";

const KOREAN_COMPOUND = /^[가-힣]{2,11}[가-힣ㄱ-ㅎ]$/;
/** In keystrokes. A shorter remainder matches the start of some food by chance. */
const MIN_PREFIX_LENGTH = 3;
/** The same for the ending of a compound, which has no space to mark where the food starts. */
const MIN_ENDING_PREFIX_LENGTH = 5;
/** In syllables. */
const MAX_SHORT_ENDING_LENGTH = 2;
/** Rice, bread, noodles, rice cake and porridge hold a dish's carbs, so 소금빵 must not be cut to 소금. */
const STARCH_ENDING = /[밥빵면떡죽]$/;
/** Ranks Lasagna above the more common Chicken for "chicken lasagna". */
const DROPPED_HEAD_REWRITE_COUNT = 5;

/** A part of a query, and the weakest tier at which that part still identifies a food. */
interface Subquery {
  words: string[];
  minimumTier: MatchTier;
  /** Set for a short ending of a compound, because unrelated words end alike: the 로스 of 알룰로스 and 추로스. */
  mustStartWord?: boolean;
}

function removeWord(words: string[], removedIndex: number): string[] {
  return words.filter((_, index) => index !== removedIndex);
}

/**
 * Returns groups of subqueries, best first: the foods on either side of "with", then `phrase` without one word,
 * then without two.
 */
function listPhraseSubqueries(phrase: string[]): Subquery[][] {
  const words = removeStopWords(phrase);
  const withIndex = phrase.indexOf("with");
  const sides = withIndex > 0 ? [phrase.slice(0, withIndex), phrase.slice(withIndex + 1)] : [];
  const withoutOneWord = words.map((_, index): Subquery => {
    const keptWords = removeWord(words, index);
    const mayBeIncomplete =
      index < words.length - 1 && convertToKeystrokes(keptWords.join("")).length >= MIN_PREFIX_LENGTH;
    return { words: keptWords, minimumTier: mayBeIncomplete ? "keystrokePrefix" : "headWord" };
  });
  const withoutTwoWords = withoutOneWord.flatMap((subquery, removedIndex) =>
    subquery.words.slice(0, removedIndex).map((_, index) => removeWord(subquery.words, index)),
  );
  return [
    sides.map(keptWords => ({ words: keptWords, minimumTier: "sameWords" })),
    withoutOneWord,
    withoutTwoWords.map(keptWords => ({ words: keptWords, minimumTier: "sameWords" })),
  ];
}

/** A single syllable cut from a compound is a food by chance: the 차 of 자동차. */
function isCompoundPart(text: string): boolean {
  return text.length > 1;
}

function getEndingMinimumTier(ending: string): MatchTier {
  const isMidSyllable = isConsonantsOnly(ending.slice(-1));
  return isMidSyllable || convertToKeystrokes(ending).length >= MIN_ENDING_PREFIX_LENGTH
    ? "keystrokePrefix"
    : "headWord";
}

/** Returns groups of subqueries, best first: `compound` as two words, then its endings, then its beginnings. */
function listCompoundSubqueries(compound: string): Subquery[][] {
  const splitIndexes = Array.from({ length: compound.length - 1 }, (_, index) => index + 1);
  const wordPairs = splitIndexes.map(index => [compound.slice(0, index), compound.slice(index)]);
  const endings = splitIndexes.map(index => compound.slice(index)).filter(isCompoundPart);
  const beginnings = STARCH_ENDING.test(compound)
    ? []
    : splitIndexes.map(index => compound.slice(0, -index)).filter(isCompoundPart);
  return [
    wordPairs.map(words => ({ words, minimumTier: "wholeWords" })),
    ...endings.map((ending): Subquery[] => [
      {
        words: [ending],
        minimumTier: getEndingMinimumTier(ending),
        mustStartWord: ending.length <= MAX_SHORT_ENDING_LENGTH,
      },
    ]),
    ...beginnings.map((beginning): Subquery[] => [{ words: [beginning], minimumTier: "headWord" }]),
  ];
}

function listSubqueries(words: string[]): Subquery[][] {
  const text = words.join(" ");
  return KOREAN_COMPOUND.test(text) ? listCompoundSubqueries(text) : listPhraseSubqueries(words);
}

function isAcceptedMatch({ food, tier }: Match<SearchableFood>, subquery: Subquery): boolean {
  if (!isTierAtLeast(tier, subquery.minimumTier)) return false;
  if (!subquery.mustStartWord || isTierAtLeast(tier, "sameWords")) return true;
  return hasWordPrefix(food.searchKeys, convertToKeystrokes(subquery.words.join(" ")));
}

/** Matches the largest part of `words` that names a food: "lasagna" of "homemade lasagna", 돈가스 of 수제돈가스. */
export function matchWithoutExtraWords<T extends SearchableFood>(foods: readonly T[], words: string[]): Match<T>[] {
  const headWord = findHeadWord(words) ?? "";
  for (const subqueries of listSubqueries(words)) {
    const matches = subqueries.flatMap(subquery => {
      const rewriteCount = subquery.words.includes(headWord) ? 0 : DROPPED_HEAD_REWRITE_COUNT;
      const subqueryMatches = matchWithSynonyms(foods, subquery.words, rewriteCount);
      return subqueryMatches.filter(match => isAcceptedMatch(match, subquery));
    });
    if (matches.length > 0) return matches;
  }
  return [];
}
