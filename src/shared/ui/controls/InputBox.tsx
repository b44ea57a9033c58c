import { type ReactNode, type RefObject, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";

import { AppText } from "../content/AppText";
import { useReportFocusedInput } from "../layout/ScrollContent";
import { defineStyleSheet, MAX_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing, typeScale, useColors } from "../theme";

/** The share of the window height at which a multiline input and its message still fit above the keyboard. */
const MAX_MULTILINE_HEIGHT_RATIO = 1 / 6;

export interface InputBoxProps extends TextInputProps {
  ref?: RefObject<TextInput | null>;
  label: string;
  unit?: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A text input in its box. Only screen readers get `label`; `TextField` adds a visible one. */
export function InputBox({
  ref,
  label,
  unit,
  isInvalid,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyleSheet();
  const reportFocusedInput = useReportFocusedInput();
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const [isFocused, setIsFocused] = useState(false);
  const maxHeight = useWindowDimensions().height * MAX_MULTILINE_HEIGHT_RATIO;
  const toolbarLabel = t(props.enterKeyHint === "next" ? "common.next" : "common.done");

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, boxStyle]}>
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoComplete="off"
        // iOS number pads have no return key; this label puts one in a toolbar above them. Other inputs must not
        // have it: a native view recycled from a multiline input loses a label whose value has not changed.
        inputAccessoryViewButtonLabel={props.inputMode === "decimal" ? toolbarLabel : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accentFill}
        style={[styles.input, props.multiline && [styles.multiline, { maxHeight }], style]}
        onFocus={event => {
          setIsFocused(true);
          reportFocusedInput(inputRef.current);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          reportFocusedInput(null);
          onBlur?.(event);
        }}
        {...props}
      />
      {unit !== undefined && (
        <AppText size="label" color="secondaryText" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.highFill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: "top" },
  unit: { flexShrink: 0 },
}));
