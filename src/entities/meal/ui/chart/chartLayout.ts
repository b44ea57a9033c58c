/** Seven columns cannot hold text at 200%; each bar's accessibility label and History give the same figures. */
export const CHART_FONT_SCALE = 1.3;

export const CHART_LABEL_HEIGHT = 22;

const MAX_BAR_HEIGHT = 92;

export const PLOT_HEIGHT = MAX_BAR_HEIGHT + CHART_LABEL_HEIGHT;

/** The axis always shows both thresholds, and stops growing before their labels would overlap. */
const AXIS_LOAD_RANGE = { min: 140, max: 240 };

/** Returns the function that converts a load to a height, for a chart of `loads`. */
export function createHeightScale(loads: number[]): (load: number) => number {
  const axisLoad = Math.min(Math.max(AXIS_LOAD_RANGE.min, ...loads), AXIS_LOAD_RANGE.max);
  return load => (MAX_BAR_HEIGHT * Math.min(load, axisLoad)) / axisLoad;
}
