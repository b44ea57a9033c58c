import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText, Icon, spacing, Touchable } from "@/shared/ui";

/** A caption that marks figures as estimates and opens the guide. */
export function EstimateLink({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${text}. ${t("estimates.title")}`}
      style={styles.link}
      onPress={() => router.navigate("/estimates")}
    >
      <AppText size="caption" color="secondaryText">
        {text}
      </AppText>
      <Icon name="information-circle-outline" size={16} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the touch target extend into the gaps around one line of text.
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
