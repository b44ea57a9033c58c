import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  createRiceServices,
  doubleTapControl,
  getButton,
  getHeading,
  launchApp,
  launchEditor,
  tapControl,
} from "@test/app";
import { buildItem, readStoredMeals, seedMeal } from "@test/builders";
import { injectDelay, INJECTED_DELAY_MS, injectFailure, resumeApp } from "@test/system";

const FILLED_DRAFT = { items: [buildItem()] };

function listFiles({ photoStorage }) {
  return [...photoStorage.photoUris, ...photoStorage.temporaryUris];
}

describe("a library photo", () => {
  it("is the only file left after it replaces another and the meal is saved", async () => {
    const services = await launchEditor(FILLED_DRAFT);
    await tapControl("Library");
    await tapControl("Library");

    await tapControl("Save");

    expect(listFiles(services)).toEqual([readStoredMeals(services)[0].photoUri]);
  });

  it.each([[["Remove photo"]], [["Close", "Discard"]], [["Start over"]]])("leaves no file after %j", async names => {
    const services = await launchEditor(FILLED_DRAFT);
    await tapControl("Library");

    for (const name of names) await tapControl(name);

    expect(listFiles(services)).toEqual([]);
  });

  it("stays when the next pick is cancelled", async () => {
    const services = await launchEditor(FILLED_DRAFT);
    await tapControl("Library");
    services.pickLibraryPhoto.mockResolvedValue({ status: "cancelled" });

    await tapControl("Library");

    expect(screen.getByLabelText("Meal photo")).toBeOnTheScreen();
    expect(getButton("Save")).toBeEnabled();
  });

  it("is asked for once on a double tap", async () => {
    const services = await launchEditor();

    await doubleTapControl("Library");

    expect(services.pickLibraryPhoto).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ["the library is still delivering", services => injectDelay(services, "pickLibraryPhoto")],
  ["is still being resized", services => injectDelay(services.photoStorage, "importPhoto")],
])("a photo that %s", (_stageName, delayStage) => {
  async function pickSlowPhoto() {
    const services = createRiceServices();
    delayStage(services);
    await launchEditor(FILLED_DRAFT, services);
    await tapControl("Library");
    return services;
  }

  it("shows its progress and disables Save", async () => {
    await pickSlowPhoto();

    expect(screen.getByText("Preparing photo…")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  it("is saved with the meal once it is ready", async () => {
    const services = await pickSlowPhoto();
    await advanceTime(INJECTED_DELAY_MS);

    await tapControl("Save");

    expect(listFiles(services)).toEqual([readStoredMeals(services)[0].photoUri]);
  });

  it.each([[["Remove photo"]], [["Start over"]], [["Close", "Discard", "Log meal"]]])(
    "is dropped with its files after %j",
    async names => {
      const services = await pickSlowPhoto();
      for (const name of names) await tapControl(name);

      await advanceTime(INJECTED_DELAY_MS);

      expect(screen.queryByLabelText("Meal photo")).toBeNull();
      expect(listFiles(services)).toEqual([]);
    },
  );
});

describe("a library picker that throws", () => {
  it("is reported", async () => {
    const services = await launchEditor();
    services.pickLibraryPhoto.mockRejectedValue(new Error("Injected failure in pickLibraryPhoto"));

    await tapControl("Library");

    expect(screen.getByText(/^That photo could not be added/)).toBeOnTheScreen();
  });
});

describe("a photo whose processing throws", () => {
  async function pickFailingPhoto() {
    const services = await launchEditor(FILLED_DRAFT);
    injectFailure(services.photoStorage, "importPhoto");
    await tapControl("Library");
    return services;
  }

  it("is reported", async () => {
    await pickFailingPhoto();

    expect(screen.getByText(/^That photo could not be added/)).toBeOnTheScreen();
  });

  it("is omitted from the saved meal", async () => {
    const services = await pickFailingPhoto();

    await tapControl("Save");

    expect(readStoredMeals(services)).toMatchObject([{ photoUri: null }]);
  });

  it("leaves no file", async () => {
    const services = await pickFailingPhoto();

    expect(listFiles(services)).toEqual([]);
  });
});

describe("permissions", () => {
  it("explains denied library access with a link to the system settings", async () => {
    const services = await launchEditor();
    services.pickLibraryPhoto.mockResolvedValue({ status: "denied" });
    await tapControl("Library");

    await tapControl("Open settings");

    expect(screen.getByText(/^Photo access is off/)).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("hides the camera explanation when the app resumes with access", async () => {
    const services = await launchEditor();
    services.camera.requestPermission.mockResolvedValue(false);
    await tapControl("Camera");

    await resumeApp();

    expect(screen.queryByText(/^Camera access is off/)).toBeNull();
  });

  it("does not open the camera when access is granted after the editor has closed", async () => {
    const services = await launchEditor();
    injectDelay(services.camera, "requestPermission");
    await tapControl("Camera");
    await tapControl("Close");

    await advanceTime(INJECTED_DELAY_MS);

    expect(getHeading("Today")).toBeOnTheScreen();
  });
});

describe.each(["Library", "Remove photo"])("%s in the edit of a meal with a photo", controlName => {
  async function changeSavedPhoto() {
    const services = createRiceServices();
    const meal = seedMeal(services, { hasPhoto: true });
    await launchApp(services, { url: `/log-meal?mealId=${meal.id}` });
    await tapControl(controlName);
    return { services, meal };
  }

  it("leaves only the original photo after a discard", async () => {
    const { services, meal } = await changeSavedPhoto();

    await tapControl("Close");
    await tapControl("Discard");

    expect(listFiles(services)).toEqual([meal.photoUri]);
    expect(readStoredMeals(services)).toEqual([meal]);
  });

  it("deletes the original photo on Save", async () => {
    const { services, meal } = await changeSavedPhoto();

    await tapControl("Save");

    expect(listFiles(services)).not.toContain(meal.photoUri);
  });

  it("leaves no file when the meal is deleted", async () => {
    const { services } = await changeSavedPhoto();

    await tapControl("Delete");
    await tapControl("Delete meal");

    expect(listFiles(services)).toEqual([]);
  });
});
