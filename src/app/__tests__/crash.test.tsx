import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { addManualItem, createRiceServices, getButton, getHeading, launchApp, tapControl } from "@test/app";
import { readStoredRecords, seedMeal } from "@test/builders";
import { injectFailure } from "@test/system";

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, "error").mockImplementation());

describe("a screen that throws on every render", () => {
  function seedCrashingMeal() {
    const services = createRiceServices();
    const meal = seedMeal(services, { localTime: "2026-10-09T08:00", hasPhoto: true });
    injectFailure(services.photoStorage, "resolveUri");
    return { services, meal };
  }

  it("shows the crash screen", async () => {
    await launchApp(seedCrashingMeal().services);

    await tapControl("History");

    expect(getHeading("Something went wrong")).toBeOnTheScreen();
  });

  it("opens Home as the only route in the stack", async () => {
    await launchApp(seedCrashingMeal().services);
    await tapControl("History");

    await tapControl("Go to Home");

    expect(getHeading("Today")).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it("opens Home when the app was launched by a link to it", async () => {
    const { services, meal } = seedCrashingMeal();
    await launchApp(services, { url: `/meal/${meal.id}` });

    await tapControl("Go to Home");

    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it("changes no record and no photo", async () => {
    const { services, meal } = seedCrashingMeal();
    await launchApp(services);
    const expectedRecords = readStoredRecords(services);

    await tapControl("History");
    await tapControl("Go to Home");

    expect(readStoredRecords(services)).toEqual(expectedRecords);
    expect([...services.photoStorage.photoUris]).toEqual([meal.photoUri]);
  });
});

describe("a crash in the editor", () => {
  function CrashingPicker() {
    throw new Error("Injected failure in DateTimePicker");
  }

  it("keeps the half-entered meal for the next Log meal", async () => {
    await launchApp(createRiceServices({ DateTimePicker: CrashingPicker }));
    await tapControl("Log meal");
    await addManualItem({ name: "Soup" });
    await tapControl("Library");
    await tapControl(/^Time:/);

    await tapControl("Go to Home");
    await tapControl("Log meal");

    expect(getButton(/^Soup,/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Meal photo")).toBeOnTheScreen();
  });
});
