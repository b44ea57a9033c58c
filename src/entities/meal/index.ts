export { type Band, BANDS, type BandThresholds, DAY_THRESHOLDS, MEAL_THRESHOLDS } from "./model/band";
export {
  calculateGrams,
  calculateNutrients,
  createCustomItem,
  createDatabaseItem,
  createDefaultItem,
  createManualItem,
  DEFAULT_GI,
  getFoodKey,
  getItemServing,
  OUNCE_PORTION,
  type Serving,
} from "./model/itemValues";
export {
  type ItemValues,
  type Meal,
  MEAL_TYPE_VALUES,
  type MealDetails,
  type MealDraft,
  type MealItem,
} from "./model/meal";
export { createEditDraft, createNewDraft } from "./model/mealDraft";
export {
  countExcessNoteCharacters,
  isInFuture,
  isValidWeight,
  MAX_GRAMS,
  MAX_ITEM_COUNT,
  MAX_NOTE_LENGTH,
  resolveMealType,
} from "./model/mealRules";
export { calculateMealTotals, type DiaryDay, summarizeWeek } from "./model/totals";
export {
  MealStoresContext,
  useDay,
  useDiary,
  useDraft,
  useDraftStore,
  useMeal,
  usePutItem,
  useRecentItems,
  useWeek,
} from "./state/hooks";
export { BandChip } from "./ui/BandChip";
export { BandScale } from "./ui/BandScale";
export { WeekChart } from "./ui/chart/WeekChart";
export { DeleteMealButton } from "./ui/DeleteMealButton";
export { EstimateLink } from "./ui/EstimateLink";
export { ItemRow } from "./ui/ItemRow";
export { LoadPreview } from "./ui/LoadPreview";
export { MealPhoto } from "./ui/MealPhoto";
export { MealRow } from "./ui/MealRow";
export { ICON_BY_MEAL_TYPE } from "./ui/mealTypeIcons";
export { TotalsRow } from "./ui/TotalsRow";
export { TypedLoadPreview } from "./ui/TypedLoadPreview";
export { UnreadableNotice } from "./ui/UnreadableNotice";
export { useItemText } from "./ui/useItemText";
