import type { Big } from "big.js";

import { PORTION_LABELS, type Portion } from "@/shared/lib/serving/portion";

import type { SourceRows } from "./compositionTables";

export interface PortionSources {
  sourceRows: SourceRows;
  conventionGrams: Map<string, Big>;
}

/** `<label>=<weight reference>`, optionally followed by `*<factor>` and `/<divisor>`. */
const PORTION_PATTERN = /^(\w+)=([^*/]+)(?:\*([\d.]+))?(?:\/([\d.]+))?$/;

/** `reference` is `#<sequence number>` of `sourceRef`, `<other sourceRef>#<sequence number>` or a convention id. */
function findGrams(reference: string, sourceRef: string, sources: PortionSources): Big | undefined {
  const [otherSourceRef, sequenceNumber] = reference.split("#");
  if (sequenceNumber === undefined) return sources.conventionGrams.get(reference);
  return sources.sourceRows.get(otherSourceRef || sourceRef)?.portionGrams.get(sequenceNumber);
}

export function resolvePortion(text: string, sourceRef: string, sources: PortionSources): Portion {
  const [, labelText, reference, factor = "1", divisor = "1"] = PORTION_PATTERN.exec(text) ?? [];
  if (!reference) throw new Error(`portion "${text}" must have the form <label>=<weight reference>`);

  const label = PORTION_LABELS.find(candidate => candidate === labelText);
  if (!label) throw new Error(`portion "${text}" has the unknown label "${labelText}"`);

  const grams = findGrams(reference, sourceRef, sources);
  if (!grams) throw new Error(`portion "${text}" has the unknown weight reference "${reference}"`);

  return { label, grams: grams.times(factor).div(divisor).round(1).toNumber() };
}
