import { useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";
import { shallow } from "zustand/shallow";

import type { Form } from "@/shared/lib/form";

import {
  formatNutritionInput,
  type NutritionInput,
  nutritionSchema,
  type NutritionValues,
} from "../model/nutritionInput";

const loadFieldsSchema = nutritionSchema.pick({ carbsG: true, gi: true });

interface NutritionForm {
  form: Form<NutritionInput>;
  /** Undefined while any field is invalid. */
  values: NutritionValues | undefined;
  /** The two values that determine the load; undefined while either is invalid. */
  loadValues: Pick<NutritionValues, "carbsG" | "gi"> | undefined;
  hasChanges: boolean;
}

export function useNutritionForm(getInitialValues: () => Partial<NutritionValues>): NutritionForm {
  const [defaultValues] = useState(() => formatNutritionInput(getInitialValues()));
  const form = useForm({ defaultValues });
  const input = useStore(form.store, state => state.values);
  return {
    form,
    values: nutritionSchema.safeParse(input).data,
    loadValues: loadFieldsSchema.safeParse(input).data,
    hasChanges: !shallow(input, defaultValues),
  };
}
