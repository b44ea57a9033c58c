export type { ColorName } from "./colors";
export * from "./metrics";
export { defineStyleSheet, useColors } from "./useColors";
export { useScaledViewport } from "./useScaledViewport";
