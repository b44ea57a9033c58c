import { z } from "zod";

import { BANDS } from "./band";

export const MEAL_TYPE_VALUES = ["breakfast", "lunch", "dinner", "snack"] as const;

const amountSchema = z.number().nonnegative();
const timestampSchema = z.iso.datetime({ offset: true });

/** An item apart from its identity. Every value is copied when the item is logged. */
export const itemValuesSchema = z.object({
  sourceType: z.enum(["database", "custom", "manual"]),
  foodId: z.string().nullable(),
  name: z.string(),
  /** Stored so that the diary shows either language without loading the food table. */
  nameKo: z.string().nullable(),
  servingLabel: z.string(),
  /** Null when the amount was given in grams. */
  portion: z
    .object({
      label: z.string(),
      quantity: z.object({ numerator: amountSchema, denominator: z.number().positive() }),
    })
    .nullable(),
  grams: amountSchema.nullable(),
  carbsG: amountSchema,
  kcal: amountSchema,
  gi: amountSchema,
  giIsDefault: z.boolean(),
  itemLoad: amountSchema,
});

const mealItemSchema = z.object({ id: z.string(), mealId: z.string(), ...itemValuesSchema.shape });

export const mealSchema = z.object({
  id: z.string(),
  localDay: z.iso.date(),
  eatenAt: timestampSchema,
  mealType: z.enum(MEAL_TYPE_VALUES),
  note: z.string().nullable(),
  photoUri: z.string().nullable(),
  totalCarbsG: amountSchema,
  totalKcal: amountSchema,
  glycemicLoad: amountSchema,
  band: z.enum(BANDS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  items: z.array(mealItemSchema).min(1),
});

/** A meal as the editor holds it. */
export const mealDraftSchema = z.object({
  mealId: z.string(),
  /** Null until the user picks a type; until then the type follows `eatenAt`. */
  mealType: z.enum(MEAL_TYPE_VALUES).nullable(),
  eatenAt: timestampSchema,
  note: z.string(),
  photoUri: z.string().nullable(),
  items: z.array(mealItemSchema),
});

export type MealType = (typeof MEAL_TYPE_VALUES)[number];
export type ItemValues = z.infer<typeof itemValuesSchema>;
export type MealItem = z.infer<typeof mealItemSchema>;
export type Meal = z.infer<typeof mealSchema>;
export type MealDraft = z.infer<typeof mealDraftSchema>;

/** The part of a draft that the editor's form owns. */
export type MealDetails = Pick<MealDraft, "mealType" | "eatenAt" | "note">;
