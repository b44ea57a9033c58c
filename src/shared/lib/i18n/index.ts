export { type Language, LANGUAGE_PREFERENCES, type LanguagePreference } from "./language";
export { LanguageProvider, useDateFormats, useLanguage } from "./LanguageProvider";
