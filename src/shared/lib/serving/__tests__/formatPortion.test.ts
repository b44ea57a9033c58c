import { createInstance } from "i18next";

import en from "../../i18n/locales/en.json";
import ko from "../../i18n/locales/ko.json";
import { formatPortion } from "../formatPortion";
import { PORTION_LABELS } from "../portion";

const translator = createInstance();

beforeAll(() => translator.init({ resources: { en: { translation: en }, ko: { translation: ko } } }));

describe("formatPortion", () => {
  it.each([
    ["en", 1, 2, "cup", "½ cup"],
    ["en", 1, 1, "cup", "1 cup"],
    ["en", 3, 2, "cup", "1½ cups"],
    ["ko", 1, 2, "riceBowl", "½공기"],
    ["ko", 2, 1, "riceBowl", "2공기"],
  ])("in %s, formats %d/%d of %s as %j", (language, numerator, denominator, label, expected) => {
    expect(formatPortion(label, { numerator, denominator }, translator.getFixedT(language))).toBe(expected);
  });

  it.each([
    ["en", 1],
    ["en", 7],
    ["ko", 7],
  ])("in %s, includes the amount %d with every label", (language, amount) => {
    const quantity = { numerator: amount, denominator: 1 };

    const texts = PORTION_LABELS.map(label => formatPortion(label, quantity, translator.getFixedT(language)));

    expect(texts.filter(text => !text.includes(String(amount)))).toEqual([]);
  });
});
