import type { IconName } from "@/shared/ui";

import type { MealType } from "../model/meal";

export const ICON_BY_MEAL_TYPE: Record<MealType, IconName> = {
  breakfast: "partly-sunny-outline",
  lunch: "sunny-outline",
  dinner: "moon-outline",
  snack: "nutrition-outline",
};
