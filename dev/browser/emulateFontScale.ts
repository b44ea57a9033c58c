import type { ReactNode } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

/** The shape of a `forwardRef` component, which `Text` and `TextInput` are in react-native-web. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  if (props.allowFontScaling === false || fontSize === undefined) return props;

  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const scaledStyle = { fontSize: fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Applies a phone's text size setting, which react-native-web lacks. Call it before the first render. It honors
 * `allowFontScaling` and `maxFontSizeMultiplier`; text with `adjustsFontSizeToFit` is truncated instead of shrunk.
 */
export function emulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Dimensions.get("window").fontScale = fontScale;
  }
  reportFontScale();
  // A resize replaces the dimensions object.
  Dimensions.addEventListener("change", reportFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
