import { openFirstEditor, pickLibraryPhoto, RICE_NAMES, searchFoods } from "../../../e2e/support/flows";
import { scrollToCenter } from "./scroll";
import type { Sequence } from "./sequence";

export const FAILURE_SEQUENCES: Sequence[] = [
  {
    name: "denied permissions and an unreadable table",
    scenarios: ["camera-denied", "library-denied", "unreadable-table"],
    states: {
      "editor-camera-denied": async app => {
        await openFirstEditor(app);
        await app.tapButton("photo.camera");
        await scrollToCenter(app.getText("photo.cameraDenied"));
      },
      "editor-library-denied": async app => {
        await app.tapButton("photo.library");
        await scrollToCenter(app.getText("photo.libraryDenied"));
      },
      "search-unreadable-table": app => app.tapButton("editor.addFromDatabase"),
      "search-unreadable-table-query": app => searchFoods(app, RICE_NAMES[app.language]),
    },
  },
  {
    name: "slow photo sources",
    scenarios: ["photo-pending", "camera-starting"],
    states: {
      "editor-photo-processing": async app => {
        await openFirstEditor(app);
        await pickLibraryPhoto(app);
        await scrollToCenter(app.getText("photo.processing"));
      },
      "camera-starting": async app => {
        await app.tapButton("photo.camera");
        await app.getText("camera.starting").waitFor();
      },
    },
  },
  {
    name: "failing photo sources",
    scenarios: ["photo-fails", "camera-unavailable"],
    states: {
      "editor-photo-failed": async app => {
        await openFirstEditor(app);
        await pickLibraryPhoto(app);
        await scrollToCenter(app.getText("photo.failed"));
      },
      "camera-unavailable": async app => {
        await app.tapButton("photo.camera");
        await app.getText("camera.unavailableTitle").waitFor();
      },
    },
  },
  {
    name: "missing meal, photo and camera permission",
    scenarios: ["demo", "photo-missing", "camera-revoked"],
    pathname: "/meal/unknown",
    states: {
      "detail-not-found": app => app.getText("notFound.meal.title").waitFor(),
      "detail-missing-photo": async app => {
        await app.tapButton("common.goHome");
        await app.tapRow(`${app.t("mealType.lunch")} ·`);
      },
      "editor-log-again": app => app.tapButton("meal.logAgain"),
      "camera-denied": async app => {
        await app.tapButton("photo.camera");
        await app.getText("camera.deniedTitle").waitFor();
      },
    },
  },
  {
    name: "unknown page and rendering errors",
    scenarios: ["sparse", "ad-throws", "editor-crashes"],
    pathname: "/unknown",
    expectedError: /Simulated failure/,
    states: {
      "page-not-found": app => app.getText("notFound.page.title").waitFor(),
      "home-ad-throws": app => app.tapButton("common.goHome"),
      crash: async app => {
        await app.tapButton("editor.newTitle");
        await app.getText("crash.title").waitFor();
      },
    },
  },
  {
    name: "newer data",
    scenarios: ["newer-data"],
    states: { "newer-data": app => app.getText("newerData.title").waitFor() },
  },
];
