import path from "node:path";

import type { FileChooser, Locator } from "@playwright/test";

import type { AppPage } from "./AppPage";

export const RICE_NAMES = { en: "Cooked white rice", ko: "쌀밥" };

const SAMPLE_PHOTO_PATH = path.join(__dirname, "../../dev/sample-diary/photos/salmon-rice.jpg");

type PickedFile = Parameters<FileChooser["setFiles"]>[0];

/** Returns the search results, items or meals that are named after rice. */
export function getRiceRows(app: AppPage): Locator {
  return app.page.getByRole("button", { name: new RegExp(`^${RICE_NAMES[app.language]},`) });
}

/** Goes from the first-launch disclaimer to the editor. */
export async function openFirstEditor(app: AppPage): Promise<void> {
  await app.tapButton("disclaimer.accept");
  await app.tapButton("editor.newTitle");
}

export async function startFirstMeal(app: AppPage, scenarios: string[] = []): Promise<void> {
  await app.openPreview(scenarios);
  await openFirstEditor(app);
}

export async function searchFoods(app: AppPage, query: string): Promise<void> {
  await app.fillField("search.inputLabel", query);
}

/** Goes from the editor to the serving picker, and enters 150 g of rice. */
export async function chooseRiceServing(app: AppPage): Promise<void> {
  await app.tapButton("editor.addFromDatabase");
  await searchFoods(app, RICE_NAMES[app.language].toLowerCase());
  await getRiceRows(app).click();
  await app.fillField("serving.gramsInput", "150");
}

export async function addRice(app: AppPage): Promise<void> {
  await chooseRiceServing(app);
  await app.tapButton("common.add");
}

export async function saveNewMeal(app: AppPage): Promise<void> {
  await app.tapButton("common.save");
  await app.getHeading("common.today").waitFor();
}

export async function logFirstMeal(app: AppPage): Promise<void> {
  await startFirstMeal(app);
  await addRice(app);
  await saveNewMeal(app);
}

export async function fillNutrition(
  app: AppPage,
  values: { name: string; carbs: string; kcal: string },
): Promise<void> {
  await app.fillField("manualItem.name", values.name);
  await app.fillField("nutrient.totalCarbs", values.carbs);
  await app.fillField("nutrient.calories", values.kcal);
}

/** `value` has the format yyyy-MM-dd for a date, and HH:mm for a time. */
export async function pickDateTime(app: AppPage, mode: "date" | "time", value: string): Promise<void> {
  await app.tapRow(`${app.t(`dateTime.${mode}`)}:`);
  await app.fillField(`dateTime.${mode}`, value);
  await app.tapButton("common.done");
}

export async function pickLibraryPhoto(app: AppPage, file: PickedFile = SAMPLE_PHOTO_PATH): Promise<void> {
  const [fileChooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tapButton("photo.library")]);
  await fileChooser.setFiles(file);
}

export async function takeCameraPhoto(app: AppPage): Promise<void> {
  await app.tapButton("photo.camera");
  await waitForCameraFrame(app);
  await app.tapButton("camera.shutter");
  await app.tapButton("camera.use");
}

/** In a browser, expo-camera reports that it is ready before the video has a frame to capture. */
export async function waitForCameraFrame(app: AppPage): Promise<void> {
  await app.page.waitForFunction(
    () => document.querySelector("video")?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}
