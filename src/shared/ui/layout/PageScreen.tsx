import type { PropsWithChildren, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { ScrollContent } from "./ScrollContent";

/** A screen of scrolling sections, without a footer. */
export function PageScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen reachesBottomEdge>
      <ScreenHeader title={title} />
      <ScrollContent style={{ gap: spacing.xl, paddingBottom: insets.bottom + spacing.xl }}>{children}</ScrollContent>
    </Screen>
  );
}
