import { expect, type Page } from "@playwright/test";

import { test } from "./support/fixtures";
import { addRice, getRiceRows, pickLibraryPhoto, saveNewMeal, startFirstMeal, takeCameraPhoto } from "./support/flows";

async function createJpegFile(page: Page, size: { width: number; height: number }) {
  const dataUrl = await page.evaluate(
    canvasSize => Object.assign(document.createElement("canvas"), canvasSize).toDataURL("image/jpeg"),
    size,
  );
  const buffer = Buffer.from(dataUrl.replace("data:image/jpeg;base64,", ""), "base64");
  return { name: "meal.jpg", mimeType: "image/jpeg", buffer };
}

test.beforeEach(async ({ app }) => {
  await startFirstMeal(app);
  await addRice(app);
});

test("stores a large library photo at 1600 px on its longer side", async ({ app, page }) => {
  const file = await createJpegFile(page, { width: 2400, height: 3200 });

  await pickLibraryPhoto(app, file);

  await expect(app.getPhoto()).toHaveJSProperty("naturalHeight", 1600);
  await expect(app.getPhoto()).toHaveJSProperty("naturalWidth", 1200);
});

test("shows a saved library photo after a reload", async ({ app, page }) => {
  await pickLibraryPhoto(app, await createJpegFile(page, { width: 800, height: 600 }));
  await saveNewMeal(app);

  await page.reload();
  await getRiceRows(app).click();

  await expect(app.getButton("photo.view").locator(app.getPhoto())).toHaveJSProperty("naturalWidth", 800);
});

test("saves a meal with a camera photo", async ({ app }) => {
  await takeCameraPhoto(app);
  await saveNewMeal(app);

  await expect(getRiceRows(app).locator(app.getPhoto())).not.toHaveJSProperty("naturalWidth", 0);
});
