import type { ReactNode } from "react";

import { EmptyState, type EmptyStateProps } from "../content/EmptyState";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

export function MessageScreen(props: EmptyStateProps): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState {...props} />
      </ScrollContent>
    </Screen>
  );
}
