import { removeAmounts } from "./amounts";
import { listSingularForms } from "./english";
import { findOccurrences } from "./findOccurrences";
import { convertToKeystrokes } from "./hangul";
import { foldText, splitWords } from "./normalize";

/** UTF-16 offsets; `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

/** One searchable character with its marks and modifiers. A decomposed Hangul syllable counts as one. */
const CHARACTER = /[\p{L}\p{N}\p{So}%&](?:[\p{M}\u1160-\u11ff]|\p{Emoji_Modifier}|\u200d\p{So})*/gu;

/** Returns the keystrokes of `name`, and for each of them the range of the character that it belongs to. */
function mapKeystrokes(name: string): { keystrokes: string; ranges: TextRange[] } {
  let keystrokes = "";
  const ranges: TextRange[] = [];
  for (const { 0: character, index: start } of name.matchAll(CHARACTER)) {
    keystrokes += character === "&" ? "and" : convertToKeystrokes(foldText(character));
    while (ranges.length < keystrokes.length) ranges.push({ start, end: start + character.length });
  }
  return { keystrokes, ranges };
}

function findRanges(name: string, searchString: string): TextRange[] {
  const { keystrokes, ranges } = mapKeystrokes(name);
  return findOccurrences(keystrokes, searchString).flatMap(index => {
    const first = ranges[index];
    const last = ranges[index + searchString.length - 1];
    const startsMidSyllable = first?.start === ranges[index - 1]?.start;
    return first && last && !startsMidSyllable ? { start: first.start, end: last.end } : [];
  });
}

/** Prefers complete syllables (밥 also spells the start of 바비큐), then the start of a word. */
function findBestRange(name: string, searchString: string): TextRange | undefined {
  const ranges = findRanges(name, searchString);
  const completeRanges = ranges.filter(
    ({ start, end }) => mapKeystrokes(name.slice(start, end)).keystrokes === searchString,
  );
  const candidates = completeRanges.length > 0 ? completeRanges : ranges;
  return candidates.find(({ start }) => start === 0 || /[\s(-]/.test(name.charAt(start - 1))) ?? candidates[0];
}

/**
 * Returns the part of `name` that spells `query`, ignoring case, accents, spaces, punctuation, an amount,
 * a plural ending and an incomplete last syllable. Returns null for any other match, such as an alias or a typo.
 */
export function findLiteralMatch(name: string, query: string): TextRange | null {
  const words = splitWords(query);
  const searchStrings = [words, removeAmounts(words)]
    .map(variant => convertToKeystrokes(variant.join("")))
    .flatMap(text => [text, ...listSingularForms(text)])
    .filter(Boolean);

  for (const searchString of new Set(searchStrings)) {
    const range = findBestRange(name, searchString);
    if (!range) continue;
    // "eggs" marks "Egg" in "Egg salad", not "Egg s".
    const isPluralEndingInNextWord = /\ss$/i.test(name.slice(range.start, range.end)) && words.at(-1) !== "s";
    if (!isPluralEndingInNextWord) return range;
  }
  return null;
}
