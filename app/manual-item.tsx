import { useRoute } from "expo-router";
import type { ReactNode } from "react";

import { RequireDraft } from "@/app/RequireDraft";
import { ManualItemSheet } from "@/features/manual-item";

export default function ManualItemRoute(): ReactNode {
  // `useLocalSearchParams` would percent-decode the typed `name` a second time.
  const { name, itemId }: { name?: string; itemId?: string } = useRoute().params ?? {};
  return (
    <RequireDraft>
      <ManualItemSheet initialName={name} itemId={itemId} />
    </RequireDraft>
  );
}
