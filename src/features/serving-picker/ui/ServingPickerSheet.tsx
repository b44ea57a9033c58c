import { type ReactNode, useState } from "react";

import { useFoodCatalog } from "@/entities/food";
import { useDraftStore } from "@/entities/meal";
import { NotFoundScreen } from "@/shared/ui";

import { CustomFoodPicker } from "./CustomFoodPicker";
import { TableFoodPicker } from "./TableFoodPicker";

/** Adds a serving of the food `foodId` to the draft, or changes the serving of its item `itemId`. */
export function ServingPickerSheet({ foodId, itemId }: { foodId: string; itemId?: string }): ReactNode {
  const draftStore = useDraftStore();
  const food = useFoodCatalog().findFood(foodId);
  const [changedItem] = useState(() => draftStore.getState().items.find(item => item.id === itemId));

  if (!food) return <NotFoundScreen subject="page" />;
  if ("portions" in food) return <TableFoodPicker food={food} changedItem={changedItem} />;
  return <CustomFoodPicker food={food} changedItem={changedItem} />;
}
