import { findHeadWord, removeStopWords } from "./english";
import { type Match, matchFoods, type MatchTier } from "./matching";
import { isTierAtLeast } from "./ranking";
import type { SearchableFood } from "./searchKeys";

const KOREAN_COMPOUND = /^[가-힣]{2,11}[가-힣ㄱ-ㅎ]$/;
/** A shorter remainder matches the start of some food by chance. */
const MIN_PREFIX_LENGTH = 3;
/** A single syllable cut from a compound is a food by chance: the 차 of 자동차. */
const MIN_COMPOUND_PART_LENGTH = 2;

/** A part of a query, and the weakest tier at which that part still identifies a food. */
interface Subquery {
  words: string[];
  minimumTier: MatchTier;
}

function removeWord(words: string[], removedIndex: number): string[] {
  return words.filter((_, index) => index !== removedIndex);
}

/** Returns groups of subqueries, best first: fewer dropped words, then those that keep the head word. */
function listPhraseSubqueries(phrase: string[]): Subquery[][] {
  const words = removeStopWords(phrase);
  const headWord = findHeadWord(phrase) ?? "";
  const withoutOneWord = words.map((_, index): Subquery => {
    const keptWords = removeWord(words, index);
    const mayBeIncomplete = index < words.length - 1 && keptWords.join("").length >= MIN_PREFIX_LENGTH;
    return { words: keptWords, minimumTier: mayBeIncomplete ? "keystrokePrefix" : "wholeWords" };
  });
  const withoutTwoWords = words.flatMap((_, secondIndex) =>
    words.slice(0, secondIndex).map((__, firstIndex): Subquery => ({
      words: removeWord(removeWord(words, secondIndex), firstIndex),
      minimumTier: "headWord",
    })),
  );
  return [withoutOneWord, withoutTwoWords].flatMap(subqueries => [
    subqueries.filter(subquery => subquery.words.includes(headWord)),
    subqueries.filter(subquery => !subquery.words.includes(headWord)),
  ]);
}

/** Returns groups of subqueries, best first: `compound` as two words, then ever shorter endings, then beginnings. */
function listCompoundSubqueries(compound: string): Subquery[][] {
  const splitIndexes = Array.from({ length: compound.length - 1 }, (_, index) => index + 1);
  const wordPairs = splitIndexes.map(index => [compound.slice(0, index), compound.slice(index)]);
  const endings = splitIndexes.map(index => compound.slice(index));
  const beginnings = splitIndexes.map(index => compound.slice(0, -index));
  const parts = [...endings, ...beginnings].filter(part => part.length >= MIN_COMPOUND_PART_LENGTH);
  return [
    wordPairs.map(words => ({ words, minimumTier: "wholeWords" })),
    ...parts.map((part): Subquery[] => [{ words: [part], minimumTier: "headWord" }]),
  ];
}

function listSubqueries(words: string[]): Subquery[][] {
  const text = words.join(" ");
  return KOREAN_COMPOUND.test(text) ? listCompoundSubqueries(text) : listPhraseSubqueries(words);
}

/** Matches the largest part of `words` that names a food: "lasagna" of "homemade lasagna", 돈가스 of 수제돈가스. */
export function matchWithoutExtraWords<T extends SearchableFood>(foods: readonly T[], words: string[]): Match<T>[] {
  for (const subqueries of listSubqueries(words)) {
    const matches = subqueries.flatMap(subquery =>
      matchFoods(foods, subquery.words).filter(({ tier }) => isTierAtLeast(tier, subquery.minimumTier)),
    );
    if (matches.length > 0) return matches;
  }
  return [];
}
