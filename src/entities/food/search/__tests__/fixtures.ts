import { buildSearchKeys, type SearchableFood, searchFoods } from "..";
import type { RankingOptions } from "../ranking";

interface FixtureOptions extends Partial<Omit<SearchableFood, "id" | "searchKeys">> {
  nameKo?: string;
  aliases?: string[];
}

/** The food's id is `name`. */
export function buildFood(name: string, { nameKo, aliases = [], ...overrides }: FixtureOptions = {}): SearchableFood {
  const searchKeys = buildSearchKeys(nameKo ? [name, nameKo] : [name], aliases);
  return { id: name, searchKeys, commonnessUs: 3, commonnessKr: 3, reportCount: 0, ...overrides };
}

export function searchIds(foods: SearchableFood[], query: string, options: Partial<RankingOptions> = {}): string[] {
  const results = searchFoods(foods, query, { language: "en", loggedFoodIds: new Set(), limit: 50, ...options }).foods;
  return results.map(({ id }) => id);
}
