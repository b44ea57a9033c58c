import type { Food } from "./food";

/**
 * Returns a function that loads the bundled table on its first call. An unreadable table is empty. Rows are validated
 * by the build and the tests, because validating thousands of them here would delay the first search.
 */
export function createTableLoader(loadFoodTable: () => unknown): () => Food[] {
  let foods: Food[] | undefined;

  function readTable(): Food[] {
    try {
      const table = loadFoodTable();
      return Array.isArray(table) ? table : [];
    } catch {
      return [];
    }
  }

  return () => (foods ??= readTable());
}
