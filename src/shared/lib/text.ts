const MAX_QUOTED_NAME_LENGTH = 40;

/** Counts code points after composition, so that 밥 and 🍚 are one character each however they were typed. */
export function countCharacters(text: string): number {
  return [...text.normalize("NFC")].length;
}

/** Shortens `name` to fit inside a button or a toast. */
export function truncateName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_QUOTED_NAME_LENGTH ? `${characters.slice(0, MAX_QUOTED_NAME_LENGTH).join("")}…` : name;
}

/** Joins `details` with a middle dot that never starts a line. */
export function joinDetails(details: string[]): string {
  return details.join("\u00A0· ");
}
