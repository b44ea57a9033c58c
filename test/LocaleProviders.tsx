import { LanguageProvider } from "@/shared/lib/i18n";
import { TodayProvider } from "@/shared/lib/today";

/** Provides translations and date formats to a component that is rendered outside the app's routes. */
export function LocaleProviders({ language = "en", children }) {
  return (
    <TodayProvider>
      <LanguageProvider preference={language}>{children}</LanguageProvider>
    </TodayProvider>
  );
}
