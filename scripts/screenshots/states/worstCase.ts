import { searchFoods } from "../../../e2e/support/flows";
import { scrollToCenter, scrollToEnd } from "./scroll";
import type { Sequence } from "./sequence";

/** The start of both food names in the worst-case diary. */
const NAME_PREFIXES = { en: "Grandmother", ko: "할머니가" };

export const WORST_CASE_SEQUENCES: Sequence[] = [
  {
    name: "worst-case meals",
    scenarios: ["worst-case"],
    states: {
      "worst-home-unreadable-record": app => app.getHeading("common.today").waitFor(),
      "worst-home-end": scrollToEnd,
      "worst-history": app => app.tapButton("history.title"),
      "worst-history-unreadable-record": app => app.tapRow(`${app.t("common.yesterday")}:`),
      "worst-detail": async app => {
        await app.tapButton("common.back");
        await app.tapRow(NAME_PREFIXES[app.language]);
      },
      "worst-detail-long-note": scrollToEnd,
      "worst-editor": app => app.tapButton("common.edit"),
      "worst-editor-meal-full": app => scrollToCenter(app.getButton("editor.addFromDatabase")),
      "worst-editor-long-note": scrollToEnd,
    },
  },
  {
    name: "worst-case foods",
    scenarios: ["worst-case"],
    pathname: "/custom-foods",
    states: {
      "worst-custom-foods": app => app.getRows(NAME_PREFIXES[app.language]).first().waitFor(),
      "worst-custom-food-delete": app => app.getRows(NAME_PREFIXES[app.language]).last().click(),
      "worst-search": async app => {
        await app.tapButton("common.cancel");
        await app.tapButton("common.back");
        await app.tapButton("editor.newTitle");
        await app.tapButton("editor.addFromDatabase");
        await searchFoods(app, NAME_PREFIXES[app.language]);
      },
      "worst-serving": async app => {
        await app.tapRow(`, ${app.t("search.mine")},`);
        await app.fillField("serving.servingCount", "9.5");
      },
      "worst-serving-end": scrollToEnd,
      "worst-search-no-match": async app => {
        await app.tapButton("common.close");
        await searchFoods(app, "".padEnd(80, NAME_PREFIXES[app.language]));
      },
      "worst-search-added": async app => {
        await searchFoods(app, NAME_PREFIXES[app.language]);
        await app.getRows(NAME_PREFIXES[app.language]).nth(1).click();
      },
    },
  },
];
