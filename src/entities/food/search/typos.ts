import { distance } from "fastest-levenshtein";

import { listSingularForms, removeStopWords } from "./english";
import { findOccurrences } from "./findOccurrences";
import { convertToKeystrokes, convertToSyllables, listCheonjiinSuccessors } from "./hangul";
import { filterCandidates, type Match, matchFoods, type MatchTier } from "./matching";
import { buildQuery } from "./query";
import { isTierAtLeast } from "./ranking";
import { hasWordPrefix, type SearchableFood } from "./searchKeys";

/** Four letters, or two syllables. Nearly every shorter word is one edit away from some food. */
const CORRECTABLE_WORD = /^(?:[a-z]{4,}|[ㄱ-ㅣ]*(?:[가-힣][ㄱ-ㅣ]*){2,})$/;
/** From this keystroke count, a misspelled word may also be incomplete or inflected. */
const MIN_DISTINCTIVE_LENGTH = 5;
const FIRST_LETTER_REWRITE_COUNT = 3;

function transposeCharacters(text: string, index: number): string {
  return text.slice(0, index - 1) + text.charAt(index) + text.charAt(index - 1) + text.slice(index + 1);
}

/** Whether one insertion, deletion, substitution or transposition of adjacent characters makes the texts equal. */
function isOneEditApart(typed: string, candidate: string): boolean {
  const editCount = distance(typed, candidate);
  if (editCount !== 2) return editCount === 1;
  const differenceIndex = [...typed].findIndex((character, index) => character !== candidate[index]);
  return transposeCharacters(typed, differenceIndex + 1) === candidate;
}

/**
 * Returns the substrings of the foods' keystrokes that are one edit away from `typed`.
 * An edit leaves one half of `typed` intact, so only the text around an occurrence of a half is compared.
 * The exception is a transposition across the halves, which is always included.
 */
function findCorrections(foods: readonly SearchableFood[], typed: string): string[] {
  const middleIndex = Math.floor(typed.length / 2);
  const firstHalf = typed.slice(0, middleIndex);
  const secondHalf = typed.slice(middleIndex);
  const text = foods.map(food => food.searchKeys.keystrokes).join("");

  const candidates = new Set([transposeCharacters(typed, middleIndex)]);
  const lengths = [typed.length - 1, typed.length, typed.length + 1];
  for (const start of findOccurrences(text, firstHalf)) {
    lengths.forEach(length => candidates.add(text.substring(start, start + length)));
  }
  for (const start of findOccurrences(text, secondHalf)) {
    const end = start + secondHalf.length;
    lengths.forEach(length => candidates.add(text.substring(end - length, end)));
  }
  return [...candidates].filter(candidate => !/\s/.test(candidate) && isOneEditApart(typed, candidate));
}

/** A plural ending or a wrongly doubled letter ("brocolli") is not counted as the one typing error. */
function listSpellings(typed: string): string[] {
  const spellings = new Set([typed, ...listSingularForms(typed), typed.replace(/([a-z])\1/g, "$1")]);
  return [...spellings].filter(spelling => spelling === typed || spelling.length >= MIN_DISTINCTIVE_LENGTH);
}

/** The tiers below `prefix` ignore spaces, so that 소금땅, a correction of 소금빵, would match 소금 땅콩. */
function isWordAligned({ food, tier }: Match<SearchableFood>, correction: string): boolean {
  return isTierAtLeast(tier, "prefix") || hasWordPrefix(food.searchKeys, correction);
}

function matchCorrectedWord<T extends SearchableFood>(foods: readonly T[], words: string[], word: string): Match<T>[] {
  const otherWords = removeStopWords(words).filter(other => other !== word);
  const candidates = otherWords.length > 0 ? filterCandidates(foods, buildQuery(otherWords)) : foods;
  const typed = convertToKeystrokes(word);
  const corrections = new Set(listSpellings(typed).flatMap(spelling => findCorrections(candidates, spelling)));

  return [...corrections].flatMap(correction => {
    // Typing errors are rare in the first letter, so such a correction needs a closer match and ranks lower.
    const keepsFirstLetter = correction[0] === typed[0];
    const allowsPrefix = keepsFirstLetter && typed.length >= MIN_DISTINCTIVE_LENGTH;
    const minimumTier: MatchTier = allowsPrefix ? "wordPrefixes" : "headWord";
    const correctedWords = words.map(other => (other === word ? convertToSyllables(correction) : other));
    const matches = matchFoods(candidates, correctedWords, keepsFirstLetter ? 1 : FIRST_LETTER_REWRITE_COUNT);
    return matches.filter(match => isTierAtLeast(match.tier, minimumTier) && isWordAligned(match, correction));
  });
}

/** Matches `words` with one typing error corrected in one of them. */
export function matchWithTypo<T extends SearchableFood>(foods: readonly T[], words: string[]): Match<T>[] {
  return words.filter(word => CORRECTABLE_WORD.test(word)).flatMap(word => matchCorrectedWord(foods, words, word));
}

/** Matches `words` with their last jamo replaced by each of its Cheonjiin successors: 부디 matches 부대. */
export function matchCheonjiinState<T extends SearchableFood>(foods: readonly T[], words: string[]): Match<T>[] {
  const successors = listCheonjiinSuccessors(convertToKeystrokes(words.join(" ")));
  return successors.flatMap(keystrokes => matchFoods(foods, convertToSyllables(keystrokes).split(" "), 1));
}
