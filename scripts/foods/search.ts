import { searchFoods } from "@/entities/food/search";

import { readFoodTable } from "./foodTable";

const RESULT_LIMIT = 10;

const queries = process.argv.slice(2);
if (queries.length === 0) {
  console.error("Usage: npm run -s foods:search -- <query>...");
  process.exit(1);
}

const foods = readFoodTable();
for (const query of queries) {
  // `searchFoods` ranks a query in Hangul as Korean, so `language` applies only to the other queries.
  const results = searchFoods(foods, query, { language: "en", loggedFoodIds: new Set(), limit: RESULT_LIMIT }).foods;
  console.log(JSON.stringify({ query, foodIds: results.map(({ id }) => id) }));
}
