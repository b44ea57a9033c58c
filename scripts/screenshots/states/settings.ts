import { fillNutrition } from "../../../e2e/support/flows";
import { scrollToCenter, scrollToEnd } from "./scroll";
import type { Sequence } from "./sequence";

const CUSTOM_FOOD_NAMES = { en: "Homemade granola", ko: "집에서 만든 그래놀라" };
const CONFIRMATION_WORDS = { en: "DELETE", ko: "삭제" };

export const SETTINGS_SEQUENCES: Sequence[] = [
  {
    name: "settings",
    scenarios: [],
    states: {
      settings: async app => {
        await app.tapButton("disclaimer.accept");
        await app.tapButton("settings.title");
      },
      "settings-end": scrollToEnd,
      estimates: app => app.tapRow(app.t("estimates.description")),
      "estimates-scales": app => scrollToCenter(app.getText("estimates.dayScale")),
      "estimates-end": scrollToEnd,
      disclaimer: async app => {
        await app.tapButton("common.back");
        await app.tapRow(app.t("disclaimer.title"));
      },
      about: async app => {
        await app.tapButton("common.back");
        await app.tapRow(app.t("about.description"));
      },
      "about-end": scrollToEnd,
      "delete-data-unmatched": async app => {
        await app.tapButton("common.back");
        await app.tapRow(app.t("deleteData.title"));
        await app.fillField("deleteData.inputLabel", CONFIRMATION_WORDS[app.language].slice(0, -1));
      },
      "delete-data-matched": app => app.fillField("deleteData.inputLabel", CONFIRMATION_WORDS[app.language]),
      "custom-foods-empty": async app => {
        await app.tapButton("common.close");
        await app.tapRow(app.t("customFoods.title"));
      },
      "custom-food-new": app => app.tapButton("customFoods.newTitle"),
      "custom-foods-list": async app => {
        await fillNutrition(app, { name: CUSTOM_FOOD_NAMES[app.language], carbs: "28", kcal: "190" });
        await app.tapButton("common.save");
      },
      "custom-food-edit": app => app.tapRow(app.t("customFoods.editFood", { name: CUSTOM_FOOD_NAMES[app.language] })),
      "custom-food-delete-confirmation": async app => {
        await app.tapButton("common.close");
        await app.tapRow(app.t("customFoods.deleteFood", { name: CUSTOM_FOOD_NAMES[app.language] }));
      },
    },
  },
];
