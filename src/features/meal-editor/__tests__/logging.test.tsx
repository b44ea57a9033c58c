import { screen } from "@testing-library/react-native";

import {
  createRiceServices,
  doubleTapControl,
  getButton,
  getHeading,
  launchApp,
  launchEditor,
  restartApp,
  tapControl,
  typeText,
} from "@test/app";
import { buildItem, buildRiceItem, readStoredMeals, seedMeal } from "@test/builders";
import { setSystemLanguages } from "@test/system";

describe("a new, empty meal", () => {
  it("says what to do and cannot be saved", async () => {
    await launchEditor();

    expect(screen.getByText("Add what you ate to see its estimate.")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });
});

describe("the live summary", () => {
  it.each([
    [[3.2, 16.9], "10.1", "Medium"],
    [[39.9], "20.0", "High"],
  ])("rates carbs of %j g at GI 50 by the rounded load %s", async (carbAmounts, expectedLoad, expectedBand) => {
    await launchEditor({ items: carbAmounts.map(carbsG => buildItem({ carbsG })) });

    expect(screen.getByLabelText(`Glucose load: ${expectedLoad}`)).toBeOnTheScreen();
    expect(screen.getByText(expectedBand)).toBeOnTheScreen();
  });

  it("adds 0.1 g and 0.2 g to 0.3 g, in the text and the label", async () => {
    await launchEditor({ items: [buildItem({ carbsG: 0.1 }), buildItem({ carbsG: 0.2 })] });

    expect(screen.getByLabelText("Carbs: 0.3 g")).toHaveTextContent(/0\.3\sg$/);
  });
});

describe("the items", () => {
  const items = [buildItem({ name: "Toast", carbsG: 10 }), buildItem({ name: "Soup", carbsG: 30 })];

  it("each show their load and share of the meal", async () => {
    await launchEditor({ items });

    expect(getButton(/^Soup,.*load estimate 15\.0, 75% of the meal$/)).toBeOnTheScreen();
  });

  it("are subtracted from the summary when removed", async () => {
    await launchEditor({ items });

    await doubleTapControl("Remove Toast");

    expect(screen.getByLabelText("Carbs: 30 g")).toBeOnTheScreen();
  });
});

describe("a meal of 30 items", () => {
  const items = Array.from({ length: 30 }, () => buildItem());

  it("disables both ways to add, and says why", async () => {
    await launchEditor({ items });

    expect(getButton("Add from database")).toBeDisabled();
    expect(getButton("Add manually")).toBeDisabled();
    expect(screen.getByText(/^A meal holds up to 30 foods/)).toBeOnTheScreen();
  });

  it("refuses a recent food as the 31st item", async () => {
    const services = createRiceServices();
    seedMeal(services, { items: [buildRiceItem()] });
    await launchEditor({ items }, services);

    await tapControl(/^Add Cooked white rice/);

    expect(screen.getAllByLabelText(/^Remove /)).toHaveLength(30);
    expect(screen.getAllByText(/^A meal holds up to 30 foods/)).toHaveLength(2);
  });
});

describe("recent foods", () => {
  it("log two foods in their last servings in 4 taps from Home", async () => {
    const services = createRiceServices();
    seedMeal(services, { localTime: "2026-10-09T08:00", items: [buildRiceItem(150), buildItem()] });
    await launchApp(services);

    await tapControl("Log meal");
    await tapControl("Add Cooked white rice, 150 g");
    await tapControl("Add Toast, 1 serving");
    await tapControl("Save");

    expect(screen.getByLabelText("Meals: 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Carbs: 62 g")).toBeOnTheScreen();
  });

  it("add one item on a double tap", async () => {
    const services = createRiceServices();
    seedMeal(services);
    await launchApp(services, { url: "/log-meal" });

    await doubleTapControl("Add Toast, 1 serving");

    expect(screen.getAllByLabelText("Remove Toast")).toHaveLength(1);
  });
});

describe("the note", () => {
  it("is saved whole at 500 characters", async () => {
    const services = await launchEditor({ items: [buildItem()] });

    await typeText("Note (optional)", "밥".repeat(500));
    await tapControl("Save");

    expect(readStoredMeals(services)).toMatchObject([{ note: "밥".repeat(500) }]);
  });

  it("disables Save with a message at 501 characters", async () => {
    await launchEditor({ items: [buildItem()] });

    await typeText("Note (optional)", "a".repeat(501));

    expect(screen.getByText("A note can have up to 500 characters. This one is 1 over.")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  it("keeps Save disabled in a restored draft until it is shortened", async () => {
    await launchEditor({ note: "a".repeat(501) });
    await tapControl("Snack", "radio");
    expect(getButton("Save")).toBeDisabled();

    await typeText("Note (optional)", "a");

    expect(getButton("Save")).toBeEnabled();
  });
});

describe("250 g of rice", () => {
  function expectRiceTotals() {
    expect(screen.getByLabelText("Carbs: 70 g")).toBeOnTheScreen();
    expect(screen.getByLabelText("Calories: 325 kcal")).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/load.* 51\.1/i)).not.toHaveLength(0);
  }

  it("has the same figures on every screen through a save, an edit and another save", async () => {
    await launchEditor({ items: [buildRiceItem(100)] });
    await tapControl(/^Cooked white rice,/);
    await typeText("Amount in grams", "250");

    for (const name of ["Update", "Save", /^Cooked white rice,/, "Edit", "Save", "Back", "History"]) {
      expectRiceTotals();
      await tapControl(name);
    }

    expect(screen.getByText("70 g carbs · 325 kcal · load estimate 51.1")).toBeOnTheScreen();
  });
});

describe("on a Korean phone", () => {
  it("keeps 쌀밥 150 g after a restart", async () => {
    setSystemLanguages(["ko"]);
    const services = await launchApp();
    await tapControl("식사 기록");
    await tapControl("음식 검색");
    await typeText("음식 이름 검색", "쌀밥");
    await tapControl(/^쌀밥,/);
    await typeText("무게(그램)", "150");
    await tapControl("추가");
    await tapControl("저장");

    await restartApp(services);
    await tapControl(/^쌀밥, 점심 · 오후 12:30/);

    expect(getHeading("점심")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^쌀밥, 150\sg,/)).toBeOnTheScreen();
  });
});
