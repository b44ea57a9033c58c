import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";

import { usePreferences } from "@/entities/preference";
import { hasNewerSchema } from "@/shared/lib/storage";
import { useServices } from "@/shared/services";
import { MessageScreen, MOTION_DURATION_MS, ToastProvider } from "@/shared/ui";

const SHEET_OPTIONS = {
  presentation: "transparentModal",
  animation: "fade",
  animationDuration: MOTION_DURATION_MS,
  contentStyle: { backgroundColor: "transparent" },
} as const;

const FULL_SCREEN_OPTIONS = { presentation: "fullScreenModal", animation: "fade" } as const;

// Without this, the splash screen hides before the first screen renders, which shows a blank frame.
void SplashScreen.preventAutoHideAsync();

export function RootStack(): ReactNode {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  const isDark = useColorScheme() === "dark";
  const hasAcceptedDisclaimer = usePreferences().settings.disclaimerAcceptedAt !== null;

  useEffect(() => SplashScreen.hide(), []);

  if (hasNewerSchema(keyValueStorage)) {
    return <MessageScreen icon="arrow-up-circle-outline" title={t("newerData.title")} body={t("newerData.body")} />;
  }

  return (
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <ToastProvider>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={hasAcceptedDisclaimer}>
            <Stack.Screen name="index" />
            <Stack.Screen name="log-meal" />
            <Stack.Screen name="food-search" />
            <Stack.Screen name="serving" options={SHEET_OPTIONS} />
            <Stack.Screen name="manual-item" options={SHEET_OPTIONS} />
            <Stack.Screen name="camera" options={FULL_SCREEN_OPTIONS} />
            <Stack.Screen name="history" />
            <Stack.Screen name="meal/[id]" />
            <Stack.Screen name="photo/[mealId]" options={FULL_SCREEN_OPTIONS} />
            <Stack.Screen name="estimates" />
            <Stack.Screen name="settings" />
            <Stack.Screen name="custom-foods" />
            <Stack.Screen name="custom-food" options={SHEET_OPTIONS} />
            <Stack.Screen name="disclaimer" />
            <Stack.Screen name="about" />
            <Stack.Screen name="delete-data" options={SHEET_OPTIONS} />
            <Stack.Screen name="[...unknown]" />
          </Stack.Protected>
          <Stack.Protected guard={!hasAcceptedDisclaimer}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Stack>
      </ToastProvider>
    </ThemeProvider>
  );
}
