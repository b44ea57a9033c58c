export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  subtitle: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 20, lineHeight: 26 },
  headline: { fontSize: 26, lineHeight: 34 },
  display: { fontSize: 40, lineHeight: 48 },
};

export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
export const MOTION_DURATION_MS = 200;

/** Two taps within this interval are one double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
