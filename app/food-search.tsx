import type { ReactNode } from "react";

import { RequireDraft } from "@/app/RequireDraft";
import { FoodSearchScreen } from "@/features/food-search";

export default function FoodSearchRoute(): ReactNode {
  return (
    <RequireDraft>
      <FoodSearchScreen />
    </RequireDraft>
  );
}
