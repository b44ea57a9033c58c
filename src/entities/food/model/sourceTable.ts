import type { Food } from "./food";

export const SOURCE_TABLES = ["fndds", "sr28", "rda", "mfds"] as const;

type SourceTable = (typeof SOURCE_TABLES)[number];

export function getSourceTable({ sourceRef }: Food): SourceTable {
  return sourceRef.slice(0, sourceRef.indexOf(":")) as SourceTable;
}
