import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../content/AppText";
import { MIN_TOUCH_SIZE } from "../theme";
import { Touchable } from "./Touchable";

export function TextButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <AppText weight="semibold" color="accentText" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
});
