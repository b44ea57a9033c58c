import { readSourceCode } from "@test/sourceCode";

import { PORTION_LABELS } from "../../serving/portion";
import en from "../locales/en.json";
import ko from "../locales/ko.json";

function flattenMessages(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [{ key: prefix + key, text: value }] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listVariables(text) {
  return (text.match(/{{\w+}}/g) ?? []).sort();
}

/** Returns a pattern for each dotted string in the source, in which a `${...}` stands for one key segment. */
function listSourceKeyPatterns() {
  const keys = readSourceCode().match(/(?<=["`])\w+(?:\.(?:\w|\$\{[^}]+\})+)+(?=["`])/g);
  return keys.map(key => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, "\\w+")}(_one|_other)?$`));
}

it("has the same keys and variables in both languages", () => {
  const listSignatures = tree => flattenMessages(tree).map(({ key, text }) => [key, listVariables(text)]);

  expect(listSignatures(ko)).toEqual(listSignatures(en));
});

it("has no key that the source never uses", () => {
  const patterns = listSourceKeyPatterns();

  const unusedMessages = flattenMessages(en).filter(({ key }) => !patterns.some(pattern => pattern.test(key)));

  expect(unusedMessages).toEqual([]);
});

it("has a singular and a plural for exactly the portion labels", () => {
  expect(Object.keys(en.portion)).toEqual(PORTION_LABELS.flatMap(label => [`${label}_one`, `${label}_other`]));
});

describe.each([
  ["English", flattenMessages(en)],
  ["Korean", flattenMessages(ko)],
])("%s text", (_language, messages) => {
  it("mentions a dose, insulin or a diagnosis only in the disclaimer", () => {
    const medicalTerms = /\bdos(e|age|ing)|insulin|bolus|diagnos|인슐린|진단|투여|복용|투약|처방/i;

    expect(messages.filter(({ key, text }) => !key.startsWith("disclaimer.") && medicalTerms.test(text))).toEqual([]);
  });

  it("gives no dietary advice", () => {
    const adviceTerms =
      /\b(should|avoid|recommend\w*|(un)?healthy|(good|bad) (food|choice))\b|권장|피하세요|(좋은|나쁜) 음식/i;

    expect(messages.filter(({ text }) => adviceTerms.test(text))).toEqual([]);
  });

  // i18next replaces the first occurrence of a placeholder, which could be one that the user typed into `name`.
  it("has no other variable in a message that holds a typed name", () => {
    expect(messages.filter(({ text }) => text.includes("{{name}}") && listVariables(text).length > 1)).toEqual([]);
  });
});
