import { Redirect } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

import { useDraft } from "@/entities/meal";

/** Wraps a screen that adds to the meal in the editor. A direct link to it opens the editor instead. */
export function RequireDraft({ children }: PropsWithChildren): ReactNode {
  const isDraftOpen = useDraft(draft => draft.mode !== "closed");
  return isDraftOpen ? children : <Redirect href="/log-meal" />;
}
