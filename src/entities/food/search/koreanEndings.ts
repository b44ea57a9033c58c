/** 거 or 것 after a cooking participle (삶은, 구운, 찐, 튀긴, 데친, 말린, 익힌, 끓인). 햄버거 does not match. */
const COLLOQUIAL_ENDING = /([은운찐긴친린힌인]) ?[거것](?= |$)/g;

/** Removes the colloquial endings 거 and 것 from normalized `words`: "감자 삶은거" becomes "감자 삶은". */
export function removeKoreanEndings(words: string[]): string[] {
  return words.join(" ").replace(COLLOQUIAL_ENDING, "$1").split(" ").filter(Boolean);
}
