import { useForm } from "@tanstack/react-form";
import { useLayoutEffect } from "react";

import { type MealDetails, type MealDraft, useDraftStore } from "@/entities/meal";
import type { Form } from "@/shared/lib/form";

export type MealForm = Form<MealDetails>;

/** Opens `initialDraft`: its items and photo in the draft store, and its type, time and note in the returned form. */
export function useMealForm(initialDraft: MealDraft, mode: "new" | "edit"): MealForm {
  const draftStore = useDraftStore();
  const { mealType, eatenAt, note } = initialDraft;
  const form = useForm({ defaultValues: { mealType, eatenAt, note } });

  useLayoutEffect(() => {
    const writeSnapshot = (): void => draftStore.getState().writeSnapshot(form.state.values);
    const unsubscribeFromDraft = draftStore.subscribe(writeSnapshot);
    const formSubscription = form.store.subscribe(writeSnapshot);
    draftStore.getState().openDraft(initialDraft, mode);
    return () => {
      unsubscribeFromDraft();
      formSubscription.unsubscribe();
    };
  }, [draftStore, form, initialDraft, mode]);

  return form;
}
