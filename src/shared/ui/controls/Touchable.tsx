import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE } from "../theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a button role, the minimum touch height and the pressed state. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      onPress={() => onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
