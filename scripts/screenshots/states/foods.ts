import { fillNutrition, getRiceRows, openFirstEditor, RICE_NAMES, searchFoods } from "../../../e2e/support/flows";
import { scrollToEnd } from "./scroll";
import type { Sequence } from "./sequence";

const RICE_QUERIES = { en: "rice", ko: "밥" };
/** Names that match no bundled food. */
const UNLISTED_NAMES = { en: "Kaiserschmarrn", ko: "카이저슈마렌" };

export const FOOD_SEQUENCES: Sequence[] = [
  {
    name: "food search",
    scenarios: [],
    states: {
      "search-common": async app => {
        await openFirstEditor(app);
        await app.tapButton("editor.addFromDatabase");
      },
      "search-results": app => searchFoods(app, RICE_QUERIES[app.language]),
      "serving-add": app => getRiceRows(app).click(),
      "serving-add-end": scrollToEnd,
      "serving-invalid-amount": app => app.fillField("serving.gramsInput", "9999"),
      "serving-grams": app => app.fillField("serving.gramsInput", "150"),
      "serving-change-item": async app => {
        await app.tapButton("common.add");
        await getRiceRows(app).click();
      },
      "search-added": async app => {
        await app.tapButton("common.update");
        await app.tapButton("editor.addFromDatabase");
        await searchFoods(app, RICE_NAMES[app.language]);
        await app.tapRow(app.t("search.addFood", { name: RICE_NAMES[app.language] }));
      },
    },
  },
  {
    name: "manual entry",
    scenarios: ["sparse"],
    pathname: "/log-meal",
    states: {
      "manual-empty": app => app.tapButton("editor.addManually"),
      "search-recent": async app => {
        await app.tapButton("common.close");
        await app.tapButton("editor.addFromDatabase");
      },
      "search-no-match": app => searchFoods(app, UNLISTED_NAMES[app.language]),
      "manual-name-carried-over": app =>
        app.tapRow(app.t("search.enterNameManually", { name: UNLISTED_NAMES[app.language] })),
      "manual-missing-values": app => fillNutrition(app, { name: "", carbs: "", kcal: "abc" }),
      "manual-invalid-values": app =>
        fillNutrition(app, { name: UNLISTED_NAMES[app.language].repeat(14), carbs: "999", kcal: "1,200" }),
      "manual-filled": async app => {
        await fillNutrition(app, { name: UNLISTED_NAMES[app.language], carbs: "32", kcal: "210" });
        await scrollToEnd(app);
      },
      "editor-typical-value": app => app.tapButton("common.add"),
      "manual-change-item": app => app.tapRow(`${UNLISTED_NAMES[app.language]},`),
      "search-mine-tag": async app => {
        await app.getField("manualItem.saveAsCustom").click();
        await app.tapButton("common.update");
        await app.tapButton("editor.addFromDatabase");
        await searchFoods(app, UNLISTED_NAMES[app.language]);
      },
      "serving-custom-food": app => app.tapRow(`${UNLISTED_NAMES[app.language]},`),
      "serving-invalid-count": app => app.fillField("serving.servingCount", "999"),
    },
  },
];
