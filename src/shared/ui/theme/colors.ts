const palette = {
  white: "#FFFFFF",
  black: "#000000",
  slate50: "#F9FAFB",
  slate100: "#F3F4F6",
  slate200: "#E5E7EB",
  slate300: "#D1D5DB",
  slate400: "#9CA3AF",
  slate600: "#565E6C",
  slate700: "#374151",
  slate800: "#1F2937",
  slate900: "#111827",
  orange: "#FF6B35",
};

const light = {
  background: palette.white,
  /** Cards. */
  surface: palette.slate100,
  /** Buttons, fields and tiles, which also sit on a sheet. */
  control: palette.slate100,
  /** Sheets and dialogs. */
  sheet: palette.white,
  scrim: "#00000099",
  border: palette.slate200,
  /** Grid lines, handles and empty tracks. */
  track: palette.slate300,
  text: palette.slate900,
  secondaryText: palette.slate600,
  accentFill: palette.orange,
  accentLabel: palette.slate900,
  accentText: "#B23F19",
  accentTint: "#FFEADF",
  lowFill: "#059669",
  lowText: "#065F46",
  lowTint: "#D1FAE5",
  mediumFill: "#E0A100",
  mediumText: "#854D0E",
  mediumTint: "#FEF3C7",
  highFill: "#E11D48",
  highText: "#9F1239",
  highTint: "#FFE4E6",
  /** The camera and the photo viewer are dark in both themes. */
  mediaBackground: palette.black,
  mediaText: palette.white,
  switchThumb: palette.white,
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: palette.black,
  surface: palette.slate900,
  control: palette.slate800,
  sheet: palette.slate900,
  border: palette.slate800,
  track: palette.slate700,
  text: palette.slate50,
  secondaryText: palette.slate400,
  accentText: "#FF9A70",
  accentTint: "#3A1B0F",
  lowFill: "#34D399",
  lowText: "#6EE7B7",
  lowTint: "#0B3327",
  mediumFill: "#FACC15",
  mediumText: "#FDE047",
  mediumTint: "#3A300A",
  highFill: "#FB5C7A",
  highText: "#FDA4AF",
  highTint: "#43141F",
};

export const COLORS_BY_SCHEME = { light, dark };
