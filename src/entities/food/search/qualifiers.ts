import type { SearchableFood } from "./searchKeys";

interface Qualifier {
  /** Whole normalized words. */
  english: string[];
  /** Words that may be part of a compound: 펩시제로. */
  korean: string[];
}

/** Words that change a food's carbs, grouped with their synonyms. */
export const CARB_QUALIFIERS: Qualifier[] = [
  {
    english: ["keto", "ketogenic", "low carb", "low carbs", "low carbohydrate", "lowcarb", "no carb", "carb free"],
    korean: ["키토", "케토", "저탄수", "저탄고지"],
  },
  {
    english: [
      "sugar free",
      "sugarfree",
      "sugarless",
      "no sugar",
      "no sugar added",
      "no added sugar",
      "without sugar",
      "zero",
      "zero sugar",
      "diet",
      "unsweet",
      "unsweetened",
    ],
    korean: ["무설탕", "무가당", "제로", "슈가프리"],
  },
  { english: ["low sugar", "lower sugar", "less sugar", "reduced sugar"], korean: ["저당"] },
  { english: ["konjac", "shirataki"], korean: ["곤약"] },
  { english: ["cauliflower"], korean: ["콜리플라워", "컬리플라워"] },
];

/** Each pattern expects normalized words between spaces. The lookbehind excludes 타키토, which contains 키토 by chance. */
const QUALIFIER_PATTERNS = CARB_QUALIFIERS.map(
  ({ english, korean }) => new RegExp(` (?:${english.join("|")}) |(?:${korean.join("|")})(?<!타키토)`),
);

/** Returns the foods whose names or aliases have every carb qualifier in the normalized `words`. */
export function filterByQualifiers<T extends SearchableFood>(foods: readonly T[], words: string[]): readonly T[] {
  const text = ` ${words.join(" ")} `;
  const patterns = QUALIFIER_PATTERNS.filter(pattern => pattern.test(text));
  return patterns.reduce(
    (candidates, pattern) => candidates.filter(food => pattern.test(food.searchKeys.words)),
    foods,
  );
}
