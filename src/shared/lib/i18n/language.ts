const LANGUAGES = ["en", "ko"] as const;

export const LANGUAGE_PREFERENCES = ["system", ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

/** For "system", picks the first supported language of `systemLanguageCodes`, which are in the user's order. */
export function resolveLanguage(preference: LanguagePreference, systemLanguageCodes: (string | null)[]): Language {
  if (preference !== "system") return preference;
  return systemLanguageCodes.find((code): code is Language => LANGUAGES.some(language => language === code)) ?? "en";
}
