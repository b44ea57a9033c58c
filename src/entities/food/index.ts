export { listCommonFoods } from "./model/commonFoods";
export { addSearchFields, type CustomFood } from "./model/customFood";
export type { Food } from "./model/food";
export type { NutritionValues } from "./model/nutritionInput";
export { getSourceTable, SOURCE_TABLES } from "./model/sourceTable";
export { CatalogStoreContext, useFoodCatalog } from "./model/useFoodCatalog";
export { findLiteralMatch, searchFoods } from "./search";
export { NutritionFields } from "./ui/NutritionFields";
export { useNutritionForm } from "./ui/useNutritionForm";
