import path from "node:path";

import { Big } from "big.js";

import { readCsv } from "./readCsv";

/** Returns the published GI values by `<publication>:<entry>`. */
function readPublishedValues(sourceDirectory: string): Map<string, string> {
  const publications = [
    ["atkinson2008", "atkinson_2008/table_1_common_foods.csv", "food_name"],
    ["atkinson2021", "atkinson_2021/supplemental_tables.csv", "food_number"],
    ["nci", "nci_dhq/gi_by_csfii_food_code.csv", "food_code"],
  ] as const;
  return new Map(
    publications.flatMap(([publication, fileName, entryColumn]) => {
      const rows = readCsv<typeof entryColumn | "gi">(path.join(sourceDirectory, "glycemic-index", fileName));
      return rows.map(row => [`${publication}:${row[entryColumn]}`, row.gi] as const);
    }),
  );
}

/** Returns the rounded mean of the entries in `citation`, such as `atkinson2021:2645+2732`. */
function calculateCitedGi(citation: string, publishedValues: Map<string, string>): number {
  const [publication, entryList = ""] = citation.split(":");
  const values = entryList.split("+").map(entry => {
    const value = publishedValues.get(`${publication}:${entry}`);
    if (!value) throw new Error(`citation "${citation}" names the unknown entry "${entry}"`);
    return Big(value);
  });
  const sum = values.reduce((total, value) => total.plus(value));
  return sum.div(values.length).round().toNumber();
}

/** Returns the GI values of `filePath` by id, after checking each against the entries that it cites. */
export function readGlycemicIndexes(filePath: string, sourceDirectory: string): Map<string, number> {
  const publishedValues = readPublishedValues(sourceDirectory);
  return new Map(
    readCsv<"id" | "gi" | "citation">(filePath).map(row => {
      const citedGi = calculateCitedGi(row.citation, publishedValues);
      if (citedGi !== Number(row.gi)) throw new Error(`gi of "${row.id}" is ${row.gi}, its citation gives ${citedGi}`);
      return [row.id, citedGi];
    }),
  );
}
