import { z } from "zod";

import { buildSearchKeys, type SearchableFood } from "../search";
import { STAPLE_COMMONNESS } from "./commonFoods";

export const customFoodSchema = z.object({
  id: z.string(),
  name: z.string(),
  carbsPerServing: z.number().nonnegative(),
  kcalPerServing: z.number().nonnegative(),
  gi: z.number().nonnegative().nullable(),
  servingLabel: z.string(),
  createdAt: z.iso.datetime({ offset: true }),
});

export type CustomFood = z.infer<typeof customFoodSchema>;

/** A custom food ranks as a staple. */
export function addSearchFields(food: CustomFood): CustomFood & SearchableFood {
  return {
    ...food,
    searchKeys: buildSearchKeys([food.name], []),
    commonnessUs: STAPLE_COMMONNESS,
    commonnessKr: STAPLE_COMMONNESS,
    reportCount: 0,
  };
}
