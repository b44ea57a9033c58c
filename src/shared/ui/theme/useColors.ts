import { StyleSheet, useColorScheme } from "react-native";

import { type Colors, COLORS_BY_SCHEME } from "./colors";

function useSchemeName(): keyof typeof COLORS_BY_SCHEME {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useSchemeName()];
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function defineStyleSheet<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyleSheet() {
    return styleSheets[useSchemeName()];
  };
}
