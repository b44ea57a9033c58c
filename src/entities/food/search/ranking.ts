import type { Match, MatchTier } from "./matching";
import { KEY_BOUNDARY, type SearchableFood } from "./searchKeys";

/**
 * Popularity and the logged bonus add up to less than 150. They reorder foods within a group of close tiers,
 * and never across the gaps below `exactName`, `exactInitials` and `wordPrefixes`.
 */
const TIER_SCORES: Record<MatchTier, number> = {
  exactName: 700,
  exactAlias: 500,
  sameWords: 485,
  exactInitials: 485,
  headWord: 245,
  wholeWords: 225,
  prefix: 220,
  keystrokePrefix: 208,
  wordPrefixes: 195,
  substring: 0,
};

const LOCAL_COMMONNESS_WEIGHT = 10;
const FOREIGN_COMMONNESS_WEIGHT = 1;
/** Exceeds any difference in popularity, so a logged food leads its tier. */
const LOGGED_BONUS = 65;
const REWRITE_PENALTY = 10;

export interface RankingOptions {
  /** Selects whose eating habits count: the US for "en", Korea for "ko". */
  language: "en" | "ko";
  loggedFoodIds: ReadonlySet<string>;
  limit: number;
}

export function isTierAtLeast(tier: MatchTier, minimumTier: MatchTier): boolean {
  return TIER_SCORES[tier] >= TIER_SCORES[minimumTier];
}

function calculatePopularity(food: SearchableFood, language: RankingOptions["language"]): number {
  // `reportCount` and `commonnessUs` would favor American foods among equally common Korean ones.
  if (language === "ko") return food.commonnessKr * LOCAL_COMMONNESS_WEIGHT;
  const commonness = food.commonnessUs * LOCAL_COMMONNESS_WEIGHT + food.commonnessKr * FOREIGN_COMMONNESS_WEIGHT;
  return commonness + Math.log10(1 + food.reportCount);
}

function calculateScore({ food, tier, rewriteCount }: Match<SearchableFood>, options: RankingOptions): number {
  const loggedBonus = options.loggedFoodIds.has(food.id) ? LOGGED_BONUS : 0;
  return TIER_SCORES[tier] + calculatePopularity(food, options.language) + loggedBonus - rewriteCount * REWRITE_PENALTY;
}

/** The first key of `initials` is the Korean name, and the first key of `words` the English one. */
function getNameLength({ searchKeys }: SearchableFood, language: RankingOptions["language"]): number {
  return (language === "ko" ? searchKeys.initials : searchKeys.words).indexOf(KEY_BOUNDARY, 1);
}

/** Returns the best `options.limit` distinct foods. Among equal scores, the shorter name is the plainer food. */
export function rankMatches<T extends SearchableFood>(matches: Match<T>[], options: RankingOptions): T[] {
  const rankedFoods = matches
    .map(match => ({
      food: match.food,
      score: calculateScore(match, options),
      nameLength: getNameLength(match.food, options.language),
    }))
    .sort((first, second) => second.score - first.score || first.nameLength - second.nameLength)
    .map(({ food }) => food);
  return [...new Set(rankedFoods)].slice(0, options.limit);
}
