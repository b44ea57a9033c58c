import { findHeadWord } from "./english";
import { convertToKeystrokes, getInitials } from "./hangul";
import { splitWords } from "./normalize";

/** Surrounds each key. Delimiters are whitespace, which no normalized word contains. */
export const KEY_BOUNDARY = "\n";
/** Ends a key of `keystrokes` that is a name rather than an alias. */
export const NAME_END = "\t";

/**
 * A food's normalized names and aliases, its "keys". Each field joins all keys into one delimited string,
 * so that a match test is one native `includes` call and no index is built at load.
 */
export interface SearchKeys {
  /** Each word between spaces: `"\n rye bread \n 호밀빵 \n"`. */
  words: string;
  /** Without spaces and with Hangul as jamo: `"\nryebread\t\nㅎㅗㅁㅣㄹㅃㅏㅇ\t\n"`. */
  keystrokes: string;
  /** The initial consonants of Korean keys: `"\nㅎㅁㅃ\n"`. */
  initials: string;
  /** The head word of each name, between spaces: `" bread 호밀빵 "`. */
  heads: string;
}

export interface SearchableFood {
  id: string;
  searchKeys: SearchKeys;
  commonnessUs: number;
  commonnessKr: number;
  reportCount: number;
}

function joinKeys(keys: string[]): string {
  return ["", ...new Set(keys.filter(Boolean)), ""].join(KEY_BOUNDARY);
}

/** Removes the parts of `name` in parentheses or after a comma. */
function removeNameDetails(name: string): string {
  return name.replace(/\(.*?\)|,.*/g, "");
}

/** Whether a word of `keys` starts with `keystrokes`. Converts `keys.words`, so it suits matches, not a full scan. */
export function hasWordPrefix(keys: SearchKeys, keystrokes: string): boolean {
  return convertToKeystrokes(keys.words).includes(` ${keystrokes}`);
}

/** In each field, the keys of `names` come first and keep their order. */
export function buildSearchKeys(names: string[], aliases: string[]): SearchKeys {
  const nameKeys = names.map(splitWords);
  const aliasKeys = aliases.map(splitWords);
  const keys = [...nameKeys, ...aliasKeys];
  const headWords = names.flatMap(name => findHeadWord(splitWords(removeNameDetails(name))) ?? []);
  return {
    words: joinKeys(keys.map(words => ` ${words.join(" ")} `)),
    keystrokes: joinKeys([
      ...nameKeys.map(words => convertToKeystrokes(words.join("")) + NAME_END),
      ...aliasKeys.map(words => convertToKeystrokes(words.join(""))),
    ]),
    initials: joinKeys(keys.map(words => getInitials(words.join("")))),
    heads: ` ${headWords.join(" ")} `,
  };
}
