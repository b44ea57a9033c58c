import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "./metrics";

const BREAKPOINTS = { compactWidth: 360, narrowWidth: 280, shortHeight: 700, pinnedSummaryHeight: 540 };

interface ScaledViewport {
  fontScale: number;
  /** Whether columns fit only with tighter spacing. */
  isCompact: boolean;
  /** Whether rows must stack their columns. */
  isNarrow: boolean;
  /** Whether decorative elements must shrink or be hidden. */
  isShort: boolean;
  /** Whether a summary fits above the primary button and leaves enough height for the form. */
  canPinSummary: boolean;
}

/** Measures the window in units of text size, because large text leaves as little room as a small phone. */
export function useScaledViewport(): ScaledViewport {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_FONT_SCALE);
  const width = dimensions.width / fontScale;
  const height = dimensions.height / fontScale;
  return {
    fontScale,
    isCompact: width < BREAKPOINTS.compactWidth,
    isNarrow: width < BREAKPOINTS.narrowWidth,
    isShort: height < BREAKPOINTS.shortHeight,
    canPinSummary: height >= BREAKPOINTS.pinnedSummaryHeight,
  };
}
