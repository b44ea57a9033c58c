import type { PlaywrightTestOptions, Project } from "@playwright/test";

export interface VariantOptions {
  safeAreaInsets: { top: number; bottom: number };
  hasLargeText: boolean;
}

const PHONES = {
  390: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
};
const LOCALES = { en: "en-US", ko: "ko-KR" };

function createVariant(
  width: keyof typeof PHONES,
  colorScheme: "light" | "dark",
  language: keyof typeof LOCALES,
  { hasLargeText = false } = {},
): Project<PlaywrightTestOptions & VariantOptions> {
  return {
    name: `${width}-${colorScheme}-${language}${hasLargeText ? "-large-text" : ""}`,
    use: { ...PHONES[width], colorScheme, locale: LOCALES[language], hasLargeText },
  };
}

export const VARIANTS = [
  createVariant(390, "light", "en"),
  createVariant(390, "light", "ko"),
  createVariant(390, "dark", "en"),
  createVariant(390, "dark", "ko"),
  createVariant(320, "light", "en"),
  createVariant(320, "light", "ko"),
  createVariant(320, "dark", "en"),
  createVariant(320, "dark", "ko"),
  createVariant(390, "light", "en", { hasLargeText: true }),
  createVariant(390, "dark", "ko", { hasLargeText: true }),
];
