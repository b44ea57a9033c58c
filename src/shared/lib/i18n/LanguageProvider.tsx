import { useCalendars, useLocales } from "expo-localization";
import { createInstance, type i18n } from "i18next";
import { type PropsWithChildren, type ReactNode, useMemo } from "react";
import { I18nextProvider } from "react-i18next";

import { createRequiredContext } from "../createRequiredContext";
import { useToday } from "../today";
import { createDateFormats, type DateFormats } from "./dateFormats";
import { type Language, type LanguagePreference, resolveLanguage } from "./language";
import en from "./locales/en.json";
import ko from "./locales/ko.json";

const [LanguageContext, useLanguage] = createRequiredContext<Language>("LanguageContext");
const [DateFormatsContext, useDateFormats] = createRequiredContext<DateFormats>("DateFormatsContext");

export { useDateFormats, useLanguage };

function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React Native renders text literally, so HTML escaping would show up as entities.
    interpolation: { escapeValue: false },
  });
  return translator;
}

export function LanguageProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: LanguagePreference }>): ReactNode {
  const systemLanguageCodes = useLocales().map(locale => locale.languageCode);
  const language = resolveLanguage(preference, systemLanguageCodes);
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? false;
  const today = useToday();

  const translator = useMemo(() => createTranslator(language), [language]);
  const dateFormats = useMemo(
    () => createDateFormats({ language, uses24HourClock, today, t: translator.t }),
    [language, uses24HourClock, today, translator],
  );

  return (
    <I18nextProvider i18n={translator}>
      <LanguageContext value={language}>
        <DateFormatsContext value={dateFormats}>{children}</DateFormatsContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
