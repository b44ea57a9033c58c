import { convertToKeystrokes, convertToSyllables } from "@/entities/food/search/hangul";

/** Returns the text of the search box after each key press of `query`. */
export function listTypingStates(query: string): string[] {
  const keystrokes = convertToKeystrokes(query);
  return [...keystrokes].map((_, index) => convertToSyllables(keystrokes.slice(0, index + 1)));
}
