import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { addRice, chooseRiceServing, getRiceRows, logFirstMeal, saveNewMeal, startFirstMeal } from "./support/flows";

/** Holds each click long enough for the first to change the screen before the second lands. */
const DOUBLE_CLICK_OPTIONS = { delay: 50 };

test("keeps a first meal of 150 g of cooked white rice after a reload", async ({ app, page }) => {
  await logFirstMeal(app);

  await page.reload();

  await expect(getRiceRows(app)).toHaveAccessibleName(/^Cooked white rice,.* 42\sg\scarbs,.* 30\.\d, High$/);
});

test.describe("in Korean", () => {
  test.use({ locale: "ko-KR" });

  test("keeps a first meal of 150 g of 쌀밥 after a reload", async ({ app, page }) => {
    await logFirstMeal(app);

    await page.reload();

    await expect(getRiceRows(app)).toHaveAccessibleName(/^쌀밥,.*49\.3\s?g.*혈당부하 추정치 35\.0, 높음$/);
  });
});

test("logs a meal while offline", async ({ app, context }) => {
  await startFirstMeal(app);
  await context.setOffline(true);

  await addRice(app);
  await saveNewMeal(app);

  await expect(getRiceRows(app)).toBeVisible();
});

test("restores an unfinished meal after a reload", async ({ app, page }) => {
  await startFirstMeal(app);
  await addRice(app);
  await app.fillField("editor.note", "With soup");

  await page.reload();

  await expect(app.getText("editor.restored")).toBeVisible();
  await expect(getRiceRows(app)).toBeVisible();
  await expect(app.getField("editor.note")).toHaveValue("With soup");
});

test("adds one item and stays in the editor on a double click on Add", async ({ app }) => {
  await startFirstMeal(app);
  await chooseRiceServing(app);

  await app.getButton("common.add").dblclick(DOUBLE_CLICK_OPTIONS);
  await app.waitForAnimations();

  await expect(app.getHeading("editor.newTitle")).toBeVisible();
  await expect(getRiceRows(app)).toHaveCount(1);
});

test("saves one meal and stays on Home on a double click on Save", async ({ app }) => {
  // Without an ad, Home's Log meal button takes the position of Save.
  await startFirstMeal(app, ["no-ad"]);
  await addRice(app);

  await app.getButton("common.save").dblclick(DOUBLE_CLICK_OPTIONS);
  await app.waitForAnimations();

  await expect(app.getHeading("common.today")).toBeVisible();
  await expect(getRiceRows(app)).toHaveCount(1);
});
