import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";

import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

/** A screen that is dark in both themes, for the camera and photos. */
export function MediaScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Screen background="mediaBackground">
      <StatusBar style="light" />
      <ScreenHeader exit="close" color="mediaText" title={title} />
      {children}
    </Screen>
  );
}
