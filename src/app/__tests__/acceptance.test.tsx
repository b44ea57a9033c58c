import { screen } from "@testing-library/react-native";

import { loadFoodTable } from "@/shared/services/device/loadFoodTable";
import { addManualItem, launchApp, openServingPicker, pickDateTime, restartApp, tapControl, typeText } from "@test/app";
import { buildItem, readStoredMeals, seedMeal } from "@test/builders";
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
  ])("bands %s g of carbs at GI 50 as %s", async (carbs, expectedBand, expectedLoad) => {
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
    expect(screen.queryByText("Advertisement")).toBeNull();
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

describe("history grouping", () => {
  beforeEach(async () => {
    const services = createFakeServices();
    seedMeal(services, { localTime: "2026-10-05T08:00", items: [buildItem({ carbsG: 10 })] });
    seedMeal(services, { localTime: "2026-10-10T08:00", items: [buildItem({ carbsG: 20.2 })] });
    seedMeal(services, { localTime: "2026-10-10T12:00", items: [buildItem({ carbsG: 30.4 })] });
    seedMeal(services, { localTime: "2026-10-09T08:00", items: [buildItem({ carbsG: 40 })] });
    await launchApp(services);
    await tapControl("History");
  });

  it("lists the days newest first", () => {
    const headings = screen.getAllByRole("heading", { name: /^(Today|Yesterday|\w+, Oct \d+)$/ });

    expect(headings.map(heading => heading.props.children)).toEqual(["Today", "Yesterday", "Mon, Oct 5"]);
  });

  it("heads each day with the sum of its meals", () => {
    expect(screen.getByText("50.6 g carbs · 200 kcal · load estimate 25.3")).toBeOnTheScreen();
    expect(screen.getByText("40 g carbs · 100 kcal · load estimate 20.0")).toBeOnTheScreen();
    expect(screen.getByText("10 g carbs · 100 kcal · load estimate 5.0")).toBeOnTheScreen();
  });
});

describe("weekly trend", () => {
  it("shows 7 bars, with zero bars on the days without meals", async () => {
    const services = createFakeServices();
    seedMeal(services, { localTime: "2026-10-10T08:00" });
    seedMeal(services, { localTime: "2026-10-07T08:00", items: [buildItem({ carbsG: 200 })] });

    await launchApp(services);

    const bars = screen.getAllByRole("button", { name: /: (0, no meals|glucose load)/ });
    expect(bars.map(bar => bar.props.accessibilityLabel)).toEqual([
      "Sun, Oct 4: 0, no meals",
      "Mon, Oct 5: 0, no meals",
      "Tue, Oct 6: 0, no meals",
      "Wed, Oct 7: glucose load estimate 100.0, Medium",
      "Thu, Oct 8: 0, no meals",
      "Yesterday: 0, no meals",
      "Today: glucose load estimate 10.0, Low",
    ]);
  });
});

describe("editing a meal's day to yesterday", () => {
  beforeEach(async () => {
    const services = createFakeServices();
    seedMeal(services, { items: [buildItem({ name: "Toast", carbsG: 20 })] });
    seedMeal(services, { items: [buildItem({ name: "Soup", carbsG: 30 })] });
    await launchApp(services);
    await tapControl(/^Soup,/);
    await tapControl("Edit");
    await pickDateTime("Date", "2026-10-09T00:00");
    await tapControl("Save");
    await tapControl("Back");
  });

  it("takes it out of today's totals", () => {
    expect(screen.getByLabelText("Carbs: 20 g")).toBeOnTheScreen();
  });

  it("moves it to yesterday's group", async () => {
    await tapControl("History");

    expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
    expect(screen.getByText("30 g carbs · 100 kcal · load estimate 15.0")).toBeOnTheScreen();
  });
});

describe("deleting a meal", () => {
  async function deleteMealWithPhoto() {
    const services = createFakeServices();
    seedMeal(services, { hasPhoto: true });
    await launchApp(services);
    await tapControl(/^Toast,/);
    await tapControl("Delete");
    await tapControl("Delete meal");
    return services;
  }

  it("removes it from Home", async () => {
    await deleteMealWithPhoto();

    expect(screen.getByText("No meals today")).toBeOnTheScreen();
  });

  it("removes it from History", async () => {
    await deleteMealWithPhoto();

    await tapControl("History");

    expect(screen.getByText("Your meals will appear here.")).toBeOnTheScreen();
  });

  it("deletes its photo file", async () => {
    const services = await deleteMealWithPhoto();

    expect(services.photoStorage.photoUris.size).toBe(0);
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

describe("deleting all data", () => {
  beforeEach(async () => {
    const services = createFakeServices();
    seedMeal(services, { hasPhoto: true });
    await launchApp(services);
    await tapControl("Settings");
    await tapControl(/^Delete all data/);
    await typeText("Type DELETE to confirm", "DELETE");
    await tapControl("Delete everything");
  });

  it("shows the disclaimer", () => {
    expect(screen.getByRole("button", { name: "I understand" })).toBeOnTheScreen();
  });

  it("leaves Home empty", async () => {
    await tapControl("I understand");

    expect(screen.getByText("No meals today")).toBeOnTheScreen();
  });
});
