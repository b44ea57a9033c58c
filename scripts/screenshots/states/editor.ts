import { MAX_NOTE_LENGTH } from "@/entities/meal/model/mealRules";

import { addRice, pickDateTime, pickLibraryPhoto, waitForCameraFrame } from "../../../e2e/support/flows";
import { scrollToCenter, scrollToEnd } from "./scroll";
import type { Sequence } from "./sequence";

export const EDITOR_SEQUENCES: Sequence[] = [
  {
    name: "new meal",
    scenarios: ["sparse"],
    states: {
      "editor-empty": app => app.tapButton("editor.newTitle"),
      "editor-filled": addRice,
      "editor-photo-attached": async app => {
        await pickLibraryPhoto(app);
        await scrollToCenter(app.getPhoto());
      },
      "camera-ready": async app => {
        await app.tapButton("photo.camera");
        await waitForCameraFrame(app);
      },
      "camera-review": async app => {
        await app.tapButton("camera.shutter");
        await app.getButton("camera.use").waitFor();
      },
      "editor-restored-draft": async app => {
        await app.relaunchPreview();
        await app.tapButton("editor.newTitle");
      },
      "editor-future-time": app => pickDateTime(app, "time", "23:30"),
      "editor-note-too-long": async app => {
        await app.fillField("editor.note", "".padEnd(MAX_NOTE_LENGTH + 20, `${app.t("editor.notePlaceholder")} `));
        await scrollToEnd(app);
      },
      "editor-discard-confirmation": app => app.tapButton("common.close"),
    },
  },
  {
    name: "saved meal",
    scenarios: ["demo", "storage-full"],
    states: {
      "editor-edit": async app => {
        await app.tapRow(`${app.t("mealType.lunch")} ·`);
        await app.tapButton("common.edit");
      },
      "editor-edit-end": scrollToEnd,
      "editor-delete-confirmation": app => app.tapButton("common.delete"),
      "editor-save-failed": async app => {
        await app.tapButton("common.cancel");
        await app.tapButton("common.save");
      },
    },
  },
];
