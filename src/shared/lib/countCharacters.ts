/** Counts code points after composition, so that 밥 and 🍚 are one character each however they were typed. */
export function countCharacters(text: string): number {
  return [...text.normalize("NFC")].length;
}
