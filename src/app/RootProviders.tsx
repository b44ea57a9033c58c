import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { usePreferences } from "@/entities/preference";
import { LanguageProvider } from "@/shared/lib/i18n";
import { TodayProvider } from "@/shared/lib/today";
import { type Services, ServicesContext } from "@/shared/services";

import { StoreProviders } from "./StoreProviders";

function PreferredLanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { settings } = usePreferences();
  return <LanguageProvider preference={settings.language}>{children}</LanguageProvider>;
}

export function RootProviders({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <GestureHandlerRootView>
      {/* Preloading would load the iOS keyboard on the main thread before Home appears. */}
      <KeyboardProvider preload={false}>
        <ServicesContext value={services}>
          <StoreProviders>
            <TodayProvider>
              <PreferredLanguageProvider>{children}</PreferredLanguageProvider>
            </TodayProvider>
          </StoreProviders>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
