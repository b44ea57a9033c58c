import { useStore } from "@tanstack/react-form";
import { shallow } from "zustand/shallow";

import { type MealDraft, resolveMealType, useDraft } from "@/entities/meal";
import { type DiscardGuard, useDiscardGuard } from "@/shared/lib/navigation";

import type { MealForm } from "./useMealForm";

/** Asks before leaving with unsaved work, which a restored draft always has, and closes the draft on leaving. */
export function useEditorGuard(
  form: MealForm,
  initialDraft: MealDraft,
  { isRestored, isPhotoPending }: { isRestored: boolean; isPhotoPending: boolean },
): DiscardGuard {
  const closeDraft = useDraft(draft => draft.closeDraft);
  const hasContentChanged = useDraft(
    draft => draft.photoUri !== initialDraft.photoUri || !shallow(draft.items, initialDraft.items),
  );
  const haveDetailsChanged = useStore(
    form.store,
    ({ values }) =>
      values.note !== initialDraft.note ||
      values.eatenAt !== initialDraft.eatenAt ||
      resolveMealType(values) !== resolveMealType(initialDraft),
  );

  return useDiscardGuard(isRestored || isPhotoPending || hasContentChanged || haveDetailsChanged, closeDraft);
}
