import type { Portion } from "@/shared/lib/serving/portion";

import type { SearchKeys } from "../search";

/** Whether `gi` was measured on this food or on a similar one. */
type GiBasis = "same" | "similar";

/** One row of the bundled table, assets/data/foods.json. */
export interface Food {
  id: string;
  nameEn: string;
  nameKo: string;
  carbsPer100g: number;
  kcalPer100g: number;
  gi: number | null;
  giBasis: GiBasis | null;
  /** The usual portion comes first. */
  portions: [Portion, ...Portion[]];
  /** `<table>:<row id>`, such as `fndds:56205008`. */
  sourceRef: string;
  aliases: string[];
  /** How commonly the food is eaten in the US, from 0 (unknown there) to 5 (a staple). */
  commonnessUs: number;
  /** The same scale for Korea. */
  commonnessKr: number;
  /** Reports in the US dietary survey; 0 for foods of other tables. */
  reportCount: number;
  /** Derived from the names and aliases when the table is built. */
  searchKeys: SearchKeys;
}
