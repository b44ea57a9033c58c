import { resolveLanguage } from "../language";

it.each([
  [["ko", "en"], "ko"],
  [["en", "ko"], "en"],
  [["ja", "ko"], "ko"],
  [["fr", null], "en"],
])("resolves the system languages %j to %s", (systemLanguageCodes, expectedLanguage) => {
  expect(resolveLanguage("system", systemLanguageCodes)).toBe(expectedLanguage);
});

it("prefers the chosen language to the system's", () => {
  expect(resolveLanguage("en", ["ko"])).toBe("en");
});
