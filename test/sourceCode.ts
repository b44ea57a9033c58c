import { readdirSync, readFileSync } from "node:fs";

/** Returns the concatenated TypeScript of src/, without its tests. */
export function readSourceCode() {
  return readdirSync("src", { recursive: true })
    .filter(filePath => /\.tsx?$/.test(filePath) && !filePath.includes("__tests__"))
    .map(filePath => readFileSync(`src/${filePath}`, "utf8"))
    .join("\n");
}
