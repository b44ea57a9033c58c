import type { PropsWithChildren, ReactNode } from "react";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "../theme";

const ENTERING = FadeIn.duration(MOTION_DURATION_MS);
const EXITING = FadeOut.duration(MOTION_DURATION_MS);

export function AnimatedListItem({ children }: PropsWithChildren): ReactNode {
  return (
    <Animated.View entering={ENTERING} exiting={EXITING}>
      {children}
    </Animated.View>
  );
}
