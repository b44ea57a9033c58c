import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { getRiceRows, logFirstMeal, pickDateTime } from "./support/flows";

test("moves a meal's load to yesterday when its date is edited", async ({ app }) => {
  await logFirstMeal(app);
  await getRiceRows(app).click();

  await app.tapButton("common.edit");
  await pickDateTime(app, "date", "2027-01-13");
  await app.tapButton("common.save");
  await app.tapButton("common.back");

  await expect(app.getRows("Yesterday:")).toHaveAccessibleName(/glucose load estimate 30\.\d/);
  await expect(app.getRows("Today:")).toHaveAccessibleName(/no meals/);
});

test("removes a deleted meal from Home", async ({ app }) => {
  await logFirstMeal(app);
  await getRiceRows(app).click();

  await app.tapButton("common.delete");
  await app.tapButton("meal.deleteConfirm");

  await expect(app.getText("home.emptyTitle")).toBeVisible();
  await expect(getRiceRows(app)).toHaveCount(0);
});

test("opens History scrolled to the day of a tapped Home bar", async ({ app, page }) => {
  await app.openPreview(["demo"]);

  await app.tapRow("Sat, Jan 9:");

  await expect(page.getByRole("heading", { name: "Sat, Jan 9" })).toBeInViewport({ ratio: 1 });
  await expect(app.getButton("history.previousWeek")).not.toBeInViewport();
});
