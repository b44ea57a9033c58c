import { type ReactNode, useState } from "react";

import { useFoodCatalog } from "@/entities/food";
import { useDiary, useDraftStore } from "@/entities/meal";
import { NotFoundScreen } from "@/shared/ui";

import { CustomFoodPicker } from "./CustomFoodPicker";
import { TableFoodPicker } from "./TableFoodPicker";

interface ServingPickerSheetProps {
  foodId: string;
  itemId?: string;
  /** Starts from the serving that was last logged, instead of the food's usual portion. */
  usesRecentServing: boolean;
}

/** Adds a serving of the food `foodId` to the draft, or changes the serving of its item `itemId`. */
export function ServingPickerSheet({ foodId, itemId, usesRecentServing }: ServingPickerSheetProps): ReactNode {
  const diary = useDiary();
  const draftStore = useDraftStore();
  const food = useFoodCatalog().findFood(foodId);
  const [changedItem] = useState(() => draftStore.getState().items.find(item => item.id === itemId));
  const [initialItem] = useState(() =>
    usesRecentServing ? diary.readRecentItems().find(item => item.foodId === foodId) : changedItem,
  );

  if (!food) return <NotFoundScreen subject="page" />;
  if ("portions" in food) return <TableFoodPicker food={food} initialItem={initialItem} changedItem={changedItem} />;
  return <CustomFoodPicker food={food} initialItem={initialItem} changedItem={changedItem} />;
}
