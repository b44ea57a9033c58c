type SuffixRule = [suffix: RegExp, replacement: string];

/** Spelling does not tell which rule is right (cookies, berries), so every rule that applies gives a form. */
const SINGULAR_RULES: SuffixRule[] = [
  [/([a-z]{2}[^s])s$/, "$1"],
  [/(..(?:ch|sh|[iosx]))es$/, "$1"],
  [/(..)ies$/, "$1y"],
  [/(..)ves$/, "$1f"],
];

const PLURAL_RULES: SuffixRule[] = [
  [/([a-z]{2}[^s])$/, "$1s"],
  [/(..(?:ch|sh|ss|[iox]))$/, "$1es"],
  [/(.[^aeiou])y$/, "$1ies"],
  [/(..)f$/, "$1ves"],
];

/** Words that a query may hold and a name may lack, or the reverse: "mac and cheese", "mac cheese". */
const STOP_WORDS = new Set(["and", "in", "of", "on", "the", "with"]);

/** Words that end the head of a name: "Coffee with milk" is coffee. */
const PREPOSITIONS = new Set(["in", "on", "with", "without"]);

function applyRules(word: string, rules: SuffixRule[]): string[] {
  return rules
    .filter(([suffix]) => suffix.test(word))
    .map(([suffix, replacement]) => word.replace(suffix, replacement));
}

export function listSingularForms(word: string): string[] {
  return applyRules(word, SINGULAR_RULES);
}

/** Returns `word`, followed by its possible singular and plural forms. */
export function listWordForms(word: string): string[] {
  return [word, ...listSingularForms(word), ...applyRules(word, PLURAL_RULES)];
}

/** Returns `words` unchanged when all of them are stop words. */
export function removeStopWords(words: string[]): string[] {
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/** Returns the word that says what kind of food `words` name: the last one before any preposition. */
export function findHeadWord(words: string[]): string | undefined {
  const prepositionIndex = words.findIndex(word => PREPOSITIONS.has(word));
  return words[(prepositionIndex > 0 ? prepositionIndex : words.length) - 1];
}
