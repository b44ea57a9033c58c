import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "./metrics";

/** Below this scaled width, text no longer fits in columns. */
const MIN_COLUMN_LAYOUT_WIDTH = 280;

interface ScaledViewport {
  fontScale: number;
  /** The window height divided by `fontScale`: large text leaves as little room as a small phone. */
  height: number;
  /** Whether rows must stack their columns. */
  isNarrow: boolean;
}

export function useScaledViewport(): ScaledViewport {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  return {
    fontScale,
    height: dimensions.height / fontScale,
    isNarrow: dimensions.width / fontScale < MIN_COLUMN_LAYOUT_WIDTH,
  };
}
