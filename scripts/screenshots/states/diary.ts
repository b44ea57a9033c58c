import { addRice, saveNewMeal } from "../../../e2e/support/flows";
import { scrollToCenter, scrollToEnd } from "./scroll";
import type { Sequence } from "./sequence";

export const DIARY_SEQUENCES: Sequence[] = [
  {
    name: "first launch",
    scenarios: [],
    states: {
      welcome: app => app.getButton("disclaimer.accept").waitFor(),
      "home-no-meals-ever": app => app.tapButton("disclaimer.accept"),
      "history-empty": app => app.tapButton("history.title"),
      "editor-first-meal": async app => {
        await app.tapButton("common.back");
        await app.tapButton("editor.newTitle");
      },
      "home-saved-toast": async app => {
        await addRice(app);
        await saveNewMeal(app);
      },
    },
  },
  {
    name: "sample diary",
    scenarios: ["demo"],
    states: {
      home: app => app.getHeading("common.today").waitFor(),
      "home-chart": app => scrollToCenter(app.getRows(`${app.t("common.today")}:`)),
      "home-end": scrollToEnd,
      "detail-photo": app => app.tapRow(`${app.t("mealType.lunch")} ·`),
      "detail-photo-end": scrollToEnd,
      "detail-photo-uncropped": app => app.tapButton("photo.view"),
      "detail-delete-confirmation": async app => {
        await app.tapButton("common.close");
        await app.tapButton("common.delete");
      },
      "detail-no-photo": async app => {
        await app.tapButton("common.cancel");
        await app.tapButton("common.back");
        await app.tapRow(`${app.t("mealType.snack")} ·`);
      },
      "history-last-week": async app => {
        await app.tapButton("common.back");
        await app.tapButton("history.title");
      },
      "history-scrolled-to-day": app => app.tapRow(`${app.t("common.yesterday")}:`),
    },
  },
  {
    name: "sparse diary",
    scenarios: ["sparse", "no-ad"],
    states: {
      "home-none-today-no-ad": app => app.getHeading("common.today").waitFor(),
      "home-none-today-end": scrollToEnd,
      "history-week-without-meals": async app => {
        await app.tapButton("history.title");
        await app.tapButton("history.previousWeek");
      },
      "history-first-week": app => app.tapButton("history.previousWeek"),
      "history-day-without-meals": app => app.tapRow(app.t("chart.noMeals")),
    },
  },
  {
    name: "years of meals",
    scenarios: ["years"],
    pathname: "/history",
    states: {
      "history-years": async app => {
        await app.getHeading("common.today").waitFor();
        await scrollToEnd(app);
      },
    },
  },
];
