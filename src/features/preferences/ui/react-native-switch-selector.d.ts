declare module "react-native-switch-selector" {
  import type { ReactNode } from "react";
  import type { TouchableOpacityProps, ViewStyle } from "react-native";

  interface SwitchSelectorProps<Value> {
    options: { value: Value; customIcon?: ReactNode; accessibilityLabel: string }[];
    /** The index of the option selected at first. */
    initial: number;
    onPress: (value: Value) => void;
    height?: number;
    buttonMargin?: number;
    animationDuration?: number;
    backgroundColor?: string;
    buttonColor?: string;
    textContainerStyle?: ViewStyle;
    selectedTextContainerStyle?: ViewStyle;
    touchableProps?: TouchableOpacityProps;
  }

  export default function SwitchSelector<Value>(props: SwitchSelectorProps<Value>): ReactNode;
}
