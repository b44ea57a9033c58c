import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { type ColorName, MAX_FONT_SCALE, typeScale, useColors } from "../theme";

const FONT_WEIGHTS = { regular: "400", medium: "500", semibold: "600", bold: "700" } as const;

interface AppTextProps extends TextProps {
  size?: keyof typeof typeScale;
  weight?: keyof typeof FONT_WEIGHTS;
  color?: ColorName;
  align?: "center" | "right";
}

export function AppText({
  size = "body",
  weight = "regular",
  color = "text",
  align,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typeScale[size],
        {
          color: colors[color],
          fontWeight: FONT_WEIGHTS[weight],
          fontVariant: ["tabular-nums"],
          textAlign: align,
          flexShrink: 1,
        },
        style,
      ]}
      {...props}
    />
  );
}
