import { z } from "zod";

import { countCharacters } from "@/shared/lib/text";
import { formatAmountInput, type NumberError, parseDecimal } from "@/shared/lib/numbers";

/** The greatest value of each numeric field, and the greatest length of `name`. */
export const NUTRITION_LIMITS = { name: 80, carbsG: 500, kcal: 5000, gi: 110 };

/** Each issue's message is one of these translation keys under `validation`. */
export type NutritionError = NumberError | "numberRange" | "nameRequired" | "nameLength";

function createAmountSchema(max: number): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const { value, error } = parseDecimal(text);
    if (value !== undefined && value <= max) return value;
    context.addIssue(error ?? "numberRange");
    return z.NEVER;
  });
}

/** Parses the text of the form for a manual item or a custom food. */
export const nutritionSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "nameRequired")
    .refine(name => countCharacters(name) <= NUTRITION_LIMITS.name, "nameLength"),
  carbsG: createAmountSchema(NUTRITION_LIMITS.carbsG),
  kcal: createAmountSchema(NUTRITION_LIMITS.kcal),
  gi: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(createAmountSchema(NUTRITION_LIMITS.gi).nullable()),
});

export type NutritionInput = z.input<typeof nutritionSchema>;
export type NutritionValues = z.output<typeof nutritionSchema>;

export function formatNutritionInput({ name = "", carbsG, kcal, gi }: Partial<NutritionValues>): NutritionInput {
  return { name, carbsG: formatAmountInput(carbsG), kcal: formatAmountInput(kcal), gi: formatAmountInput(gi) };
}
