import { z } from "zod";

import type { Food } from "@/entities/food/model/food";
import { buildSearchKeys } from "@/entities/food/search";

import { type PortionSources, resolvePortion } from "./resolvePortion";

export interface FoodSources extends PortionSources {
  glycemicIndexes: Map<string, number>;
}

const listSchema = z.string().transform(text => text.split(/\s*\|\s*/).filter(Boolean));
const commonnessSchema = z
  .string()
  .regex(/^[0-5]$/)
  .transform(Number);

const curatedRowSchema = z
  .object({
    source_ref: z.string(),
    name_en: z.string().min(1).max(80),
    name_ko: z.string().min(1).max(80),
    aliases: listSchema,
    portions: listSchema,
    gi_id: z.string(),
    gi_basis: z.enum(["same", "similar", ""]),
    commonness_us: commonnessSchema,
    commonness_kr: commonnessSchema,
  })
  .refine(row => (row.gi_id === "") === (row.gi_basis === ""), "gi_id and gi_basis must be given together");

/** Joins one row of the curated list with its source row. Throws on any reference that does not resolve. */
export function buildFood(curatedRow: Record<string, string>, sources: FoodSources): Food {
  const { data: row, error } = curatedRowSchema.safeParse(curatedRow);
  if (error) throw new Error(z.prettifyError(error));

  const sourceRow = sources.sourceRows.get(row.source_ref);
  if (!sourceRow) throw new Error("source_ref is in no source table");
  if (!sourceRow.carbs || !sourceRow.kcal) throw new Error("the source row reports no carbohydrate or no energy");

  const gi = row.gi_id ? sources.glycemicIndexes.get(row.gi_id) : null;
  if (gi === undefined) throw new Error(`gi_id "${row.gi_id}" is unknown`);

  const [usualPortion, ...otherPortions] = row.portions.map(text => resolvePortion(text, row.source_ref, sources));
  if (!usualPortion) throw new Error("portions must list at least one portion");

  return {
    id: row.source_ref.replace(":", "-"),
    nameEn: row.name_en,
    nameKo: row.name_ko,
    carbsPer100g: Number(sourceRow.carbs),
    kcalPer100g: Number(sourceRow.kcal),
    gi,
    giBasis: row.gi_basis || null,
    portions: [usualPortion, ...otherPortions],
    sourceRef: row.source_ref,
    aliases: row.aliases,
    commonnessUs: row.commonness_us,
    commonnessKr: row.commonness_kr,
    reportCount: sourceRow.reportCount,
    searchKeys: buildSearchKeys([row.name_en, row.name_ko], row.aliases),
  };
}
