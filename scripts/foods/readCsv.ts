import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";

export function readCsv<Column extends string>(filePath: string): Record<Column, string>[] {
  return parse<Record<Column, string>>(readFileSync(filePath), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
    trim: true,
  });
}
