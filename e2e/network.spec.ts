import { existsSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { addRice, getRiceRows, pickLibraryPhoto, saveNewMeal, startFirstMeal, takeCameraPhoto } from "./support/flows";

const PREVIEW_DIRECTORY = path.join(__dirname, "../dev/dist");
const IN_MEMORY_PROTOCOLS = ["blob:", "data:"];

test("requests only the app's own files during a whole visit", async ({ app, baseURL, context, page }) => {
  const urls: URL[] = [];
  context.on("request", request => urls.push(new URL(request.url())));
  page.on("websocket", socket => urls.push(new URL(socket.url())));

  await startFirstMeal(app);
  await addRice(app);
  await pickLibraryPhoto(app);
  await takeCameraPhoto(app);
  await saveNewMeal(app);
  await app.tapButton("history.title");
  await getRiceRows(app).click();
  await app.tapButton("common.back");
  await app.tapButton("common.back");
  await app.tapButton("settings.title");
  await app.tapRow(app.t("about.description"));
  await app.getHeading("about.title").waitFor();

  const unexpectedUrls = urls
    .filter(url => !IN_MEMORY_PROTOCOLS.includes(url.protocol))
    .filter(url => url.origin !== baseURL || !existsSync(path.join(PREVIEW_DIRECTORY, url.pathname)));
  expect(unexpectedUrls.map(String)).toEqual([]);
});
