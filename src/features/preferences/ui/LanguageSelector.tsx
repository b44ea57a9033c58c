import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import SwitchSelector from "react-native-switch-selector";

import { usePreferences } from "@/entities/preference";
import { LANGUAGE_PREFERENCES, type LanguagePreference } from "@/shared/lib/i18n";
import {
  AppText,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  playSelectionHaptic,
  spacing,
  useAttemptWrite,
  useColors,
} from "@/shared/ui";

export function LanguageSelector(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const attemptWrite = useAttemptWrite();
  const prefersReducedMotion = useReducedMotion();
  const { settings, setLanguage } = usePreferences();
  // The selector keeps its own selection, so after a failed write a new `key` resets it.
  const [failureCount, setFailureCount] = useState(0);

  const options = LANGUAGE_PREFERENCES.map(value => {
    const label = t(`language.${value}`);
    const isSelected = value === settings.language;
    return {
      value,
      // The library exposes no selected state.
      accessibilityLabel: isSelected ? t("settings.selectedOption", { option: label }) : label,
      // Its own label would scale without limit inside a fixed height.
      customIcon: (
        <AppText
          size="label"
          weight="semibold"
          color={isSelected ? "accentLabel" : "text"}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      ),
    };
  });

  function selectLanguage(language: LanguagePreference): void {
    playSelectionHaptic();
    const isStored = attemptWrite(() => setLanguage(language));
    if (!isStored) setFailureCount(failureCount + 1);
  }

  return (
    <SwitchSelector
      key={failureCount}
      options={options}
      initial={LANGUAGE_PREFERENCES.indexOf(settings.language)}
      height={MIN_TOUCH_SIZE}
      buttonMargin={spacing.xs}
      animationDuration={prefersReducedMotion ? 0 : MOTION_DURATION_MS}
      backgroundColor={colors.surface}
      buttonColor={colors.accentFill}
      textContainerStyle={styles.option}
      selectedTextContainerStyle={styles.option}
      touchableProps={{ accessibilityRole: "button", activeOpacity: 0.6 }}
      onPress={selectLanguage}
    />
  );
}

const styles = StyleSheet.create({
  option: { alignSelf: "stretch" },
});
