import { screen } from "@testing-library/react-native";

import { loadFoodTable } from "@/shared/services/device/loadFoodTable";
import { addManualItem, launchApp, openServingPicker, restartApp, tapControl, typeText } from "@test/app";
import { readStoredMeals } from "@test/builders";
import { createFakeServices } from "@test/fakes/services";

describe("database logging", () => {
  async function addRice() {
    await tapControl("Log meal");
    await openServingPicker("Cooked white rice");
    await typeText("Amount in grams", "150");
    await tapControl("Add");
  }

  it("scales the bundled values of 100 g to 150 g", async () => {
    const rice = loadFoodTable().find(food => food.nameEn === "Cooked white rice");
    const expectedCarbs = Math.round(rice.carbsPer100g * 15) / 10;
    await launchApp();

    await addRice();

    expect(screen.getByText(`150 g · ${expectedCarbs} g carbs · ${rice.kcalPer100g * 1.5} kcal`)).toBeOnTheScreen();
  });

  it("shows the meal of a fresh install on Home after a restart", async () => {
    const services = await launchApp(createFakeServices(), { acceptsDisclaimer: false });
    await tapControl("I understand");
    await addRice();
    await tapControl("Save");

    await restartApp(services);

    expect(screen.getByRole("button", { name: /^Cooked white rice, Lunch · 12:30 PM/ })).toBeOnTheScreen();
  });
});

describe("manual entry", () => {
  beforeEach(async () => {
    await launchApp();
    await tapControl("Log meal");
  });

  it("uses the typical GI when the field is blank", async () => {
    await addManualItem({ name: "Homemade bun", carbs: "40", kcal: "210" });

    expect(screen.getByLabelText("Glucose load: 22.0")).toBeOnTheScreen();
    expect(screen.getByText("High")).toBeOnTheScreen();
    expect(screen.getByText(/typical value used/)).toBeOnTheScreen();
  });

  it.each([
    ["20", "Low", "10.0"],
    ["30", "Medium", "15.0"],
    ["40", "High", "20.0"],
  ])("rates %s g of carbs at GI 50 as %s", async (carbs, expectedBand, expectedLoad) => {
    await addManualItem({ carbs, gi: "50" });

    expect(screen.getByLabelText(`Glucose load: ${expectedLoad}`)).toBeOnTheScreen();
    expect(screen.getByText(expectedBand)).toBeOnTheScreen();
  });
});

describe("offline logging", () => {
  it("saves a meal with a photo while the banner has nothing to show", async () => {
    await launchApp();
    await tapControl("Log meal");
    await addManualItem();
    await tapControl("Library");

    await tapControl("Save");

    expect(screen.getByText("Meal saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Meal photo")).toBeOnTheScreen();
  });
});

describe("denied camera permission", () => {
  async function denyCamera() {
    const services = await launchApp();
    services.camera.requestPermission.mockResolvedValue(false);
    await tapControl("Log meal");
    await tapControl("Camera");
    return services;
  }

  it("explains it with a link to the system settings", async () => {
    const services = await denyCamera();

    await tapControl("Open settings");

    expect(screen.getByText(/^Camera access is off/)).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("still saves the meal without a photo", async () => {
    const services = await denyCamera();
    await addManualItem();

    await tapControl("Save");

    expect(readStoredMeals(services)).toMatchObject([{ photoUri: null }]);
  });
});

describe("switching to Korean", () => {
  beforeEach(async () => {
    await launchApp();
    await tapControl("Settings");
    await tapControl("한국어");
  });

  it("changes the labels at once", () => {
    expect(screen.getByRole("heading", { name: "설정" })).toBeOnTheScreen();
  });

  it("finds a food by its Korean name", async () => {
    await tapControl("뒤로");
    await tapControl("식사 기록");
    await tapControl("음식 검색");

    await typeText("음식 이름 검색", "쌀밥");

    expect(screen.getByRole("button", { name: /^쌀밥, 1공기 \(210 g\)/ })).toBeOnTheScreen();
  });
});

describe("serving validation", () => {
  it.each(["0", "3000"])("refuses %s g with an inline message", async grams => {
    await launchApp();
    await tapControl("Log meal");
    await openServingPicker("Cooked white rice");

    await typeText("Amount in grams", grams);

    expect(screen.getByRole("button", { name: "Add" })).toBeDisabled();
    expect(screen.getByText("Enter an amount above 0 and up to 2,000 g.")).toBeOnTheScreen();
  });
});
