import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { addRice, logFirstMeal, pickLibraryPhoto, saveNewMeal, startFirstMeal } from "./support/flows";

test.describe("after switching to Korean", () => {
  test.beforeEach(async ({ app }) => {
    await logFirstMeal(app);
    await app.tapButton("settings.title");
    await app.getText("language.ko").click();
  });

  test("shows a logged meal in Korean", async ({ app }) => {
    await app.tapRow("뒤로");

    await expect(app.getRows("흰쌀밥")).toBeVisible();
  });

  test("stays in Korean after a reload", async ({ page }) => {
    await page.reload();

    await expect(page.getByRole("heading", { name: "설정", exact: true })).toBeVisible();
  });
});

test.describe("after deleting all data", () => {
  test.beforeEach(async ({ app }) => {
    await startFirstMeal(app);
    await addRice(app);
    await pickLibraryPhoto(app);
    await saveNewMeal(app);
    await app.tapButton("settings.title");
    await app.tapRow(app.t("deleteData.title"));
    await app.fillField("deleteData.inputLabel", "DELETE");
    await app.tapButton("deleteData.confirm");
  });

  test("starts again from the disclaimer with an empty diary", async ({ app }) => {
    await app.tapButton("disclaimer.accept");

    await expect(app.getText("home.firstMealBody")).toBeVisible();
  });

  test("leaves no record or photo in storage", async ({ context }) => {
    async function listStoredEntries() {
      const { origins } = await context.storageState({ indexedDB: true });
      return JSON.stringify(origins).match(/meal:|photos\//g) ?? [];
    }

    await expect.poll(listStoredEntries).toEqual([]);
  });
});
