import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../content/AppText";
import { spacing } from "../theme";
import { FieldError } from "./FieldError";
import { InputBox, type InputBoxProps } from "./InputBox";

export interface TextFieldProps extends InputBoxProps {
  error?: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
}

export function TextField({ error, hint, ...props }: TextFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText size="label" color="secondaryText">
        {props.label}
      </AppText>
      <InputBox isInvalid={error !== undefined} {...props} />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText size="label" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
