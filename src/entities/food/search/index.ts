export { findLiteralMatch } from "./literalMatch";
export { searchFoods } from "./searchFoods";
export { buildSearchKeys, type SearchableFood, type SearchKeys } from "./searchKeys";
