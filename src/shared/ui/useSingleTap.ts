import { useRef } from "react";

import { DOUBLE_TAP_INTERVAL_MS } from "./theme";

/** Ignores the second tap of a double tap, which would press the row that has moved to the same position. */
export function useSingleTap<Value>(handleTap: (value: Value) => void): (value: Value) => void {
  const lastTapTime = useRef(-Infinity);

  return value => {
    if (performance.now() - lastTapTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTime.current = performance.now();
    handleTap(value);
  };
}
