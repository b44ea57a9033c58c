import type { Language } from "@/shared/lib/i18n/language";
import type { Match, MatchTier } from "./matching";
import { KEY_BOUNDARY, type SearchableFood } from "./searchKeys";

/**
 * The tiers form four groups: the exact name, other whole keys, parts of keys, and substrings. The adjustments below
 * reorder foods within a group, and together are smaller than the gap between two groups.
 */
const TIER_SCORES: Record<MatchTier, number> = {
  exactName: 3000,
  exactAlias: 2015,
  sameWords: 2000,
  exactInitials: 2000,
  headWord: 1050,
  wholeWords: 1030,
  prefix: 1025,
  keystrokePrefix: 1013,
  wordPrefixes: 1000,
  substring: 0,
};

const LOCAL_COMMONNESS_WEIGHT = 10;
const FOREIGN_COMMONNESS_WEIGHT = 1;
/** Exceeds any difference in popularity, so a logged food ranks first among equal matches. */
const LOGGED_BONUS = 65;
const REWRITE_PENALTY = 10;
/** A row does not show aliases, so "ban" should not put Sausage ("banger") above Banana bread. */
const PARTIAL_ALIAS_PENALTY = 25;

export interface RankingOptions {
  /** Selects the main commonness field: `commonnessUs` for "en", `commonnessKr` for "ko". */
  language: Language;
  loggedFoodIds: ReadonlySet<string>;
  limit: number;
}

export function isTierAtLeast(tier: MatchTier, minimumTier: MatchTier): boolean {
  return TIER_SCORES[tier] >= TIER_SCORES[minimumTier];
}

function calculatePopularity(food: SearchableFood, language: Language): number {
  // `reportCount` and `commonnessUs` would favor American foods among equally common Korean ones.
  if (language === "ko") return food.commonnessKr * LOCAL_COMMONNESS_WEIGHT;
  const commonness = food.commonnessUs * LOCAL_COMMONNESS_WEIGHT + food.commonnessKr * FOREIGN_COMMONNESS_WEIGHT;
  return commonness + Math.log10(1 + food.reportCount);
}

function calculateRelevance({ tier, isInName, rewriteCount }: Match<SearchableFood>): number {
  const aliasPenalty = isInName || isTierAtLeast(tier, "sameWords") ? 0 : PARTIAL_ALIAS_PENALTY;
  return TIER_SCORES[tier] - aliasPenalty - rewriteCount * REWRITE_PENALTY;
}

function calculateScore(match: Match<SearchableFood>, options: RankingOptions): number {
  const loggedBonus = options.loggedFoodIds.has(match.food.id) ? LOGGED_BONUS : 0;
  return calculateRelevance(match) + calculatePopularity(match.food, options.language) + loggedBonus;
}

/** The first key of `initials` is the Korean name, and the first key of `words` the English one. */
function getNameLength({ searchKeys }: SearchableFood, language: Language): number {
  return (language === "ko" ? searchKeys.initials : searchKeys.words).indexOf(KEY_BOUNDARY, 1);
}

/** Returns the best `options.limit` distinct foods. Among equal scores, the shorter name is the plainer food. */
export function rankMatches<T extends SearchableFood>(matches: Match<T>[], options: RankingOptions): T[] {
  const bestScores = new Map<T, number>();
  for (const match of matches) {
    const score = calculateScore(match, options);
    if (score > (bestScores.get(match.food) ?? -Infinity)) bestScores.set(match.food, score);
  }

  // One letter matches a third of the table. A native numeric sort finds the cutoff without calling a comparator.
  const cutoffScore = Float64Array.from(bestScores.values()).sort()[bestScores.size - options.limit] ?? -Infinity;
  const results: { food: T; score: number; nameLength: number }[] = [];
  bestScores.forEach((score, food) => {
    if (score >= cutoffScore) results.push({ food, score, nameLength: getNameLength(food, options.language) });
  });

  results.sort((first, second) => second.score - first.score || first.nameLength - second.nameLength);
  return results.slice(0, options.limit).map(({ food }) => food);
}
