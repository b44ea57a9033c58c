import { fireEvent, screen } from "@testing-library/react-native";

import {
  addManualItem,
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
import { injectFailure } from "@test/system";

async function launchDetail(mealOptions = {}) {
  const services = createRiceServices();
  const meal = seedMeal(services, mealOptions);
  const url = `/meal/${meal.id}`;
  await launchApp(services, { url });
  return { services, meal, url };
}

describe("the meal", () => {
  it("shows its items, totals and band", async () => {
    await launchDetail({ items: [buildRiceItem(150), buildItem()] });

    expect(screen.getByText("150 g · 42 g carbs · 195 kcal")).toBeOnTheScreen();
    expect(screen.getByLabelText("Carbs: 62 g")).toBeOnTheScreen();
    expect(screen.getByLabelText("Load · estimate: 40.7")).toBeOnTheScreen();
    expect(screen.getByText("High")).toBeOnTheScreen();
  });

  it("has no photo or note section without them", async () => {
    await launchDetail();

    expect(screen.queryByLabelText("View the whole photo")).toBeNull();
    expect(screen.queryByText("Note")).toBeNull();
  });

  it("shows a long note whole", async () => {
    const note = "Long note.".repeat(50);

    await launchDetail({ note });

    expect(screen.getByText(note)).not.toHaveProp("numberOfLines");
  });

  it("shows a name and a note with template syntax exactly as typed", async () => {
    const text = "{{count}} $t(x) <b>Mom's & co 🍚";
    await launchEditor();
    await addManualItem({ name: text });
    await typeText("Note (optional)", text);
    await tapControl("Save");

    await tapControl(/Lunch · 12:30 PM/);

    expect(screen.getAllByText(text)).toHaveLength(2);
  });
});

describe("the photo", () => {
  it("opens uncropped on a tap", async () => {
    await launchDetail({ hasPhoto: true });

    await tapControl("View the whole photo");

    expect(screen.getByLabelText("Meal photo")).toHaveProp("contentFit", "contain");
  });

  it("is a placeholder when its file is missing", async () => {
    await launchDetail({ photoUri: "photos/missing_1.jpg" });

    expect(screen.getByText("Photo unavailable")).toBeOnTheScreen();
  });

  it("is a placeholder when its file cannot be decoded", async () => {
    await launchDetail({ hasPhoto: true });

    fireEvent(screen.getByLabelText("Meal photo"), "error", { nativeEvent: { error: "Invalid JPEG" } });

    expect(screen.getByText("Photo unavailable")).toBeOnTheScreen();
  });
});

describe("after the document directory's path changes", () => {
  async function moveDocumentDirectory() {
    const { services, meal, url } = await launchDetail({ hasPhoto: true });
    services.photoStorage.documentDirectory = "file:///moved";
    await restartApp(services, url);
    return { services, meal };
  }

  it("loads the photo from the new path", async () => {
    const { meal } = await moveDocumentDirectory();

    expect(screen.getByLabelText("Meal photo")).toHaveProp("source", [{ uri: `file:///moved/${meal.photoUri}` }]);
  });

  it("deletes the photo with its meal", async () => {
    const { services } = await moveDocumentDirectory();

    await tapControl("Delete");
    await tapControl("Delete meal");

    expect(services.photoStorage.photoUris.size).toBe(0);
  });
});

describe("Log again", () => {
  it("logs a meal on Home at the current time in 3 taps", async () => {
    const services = createRiceServices();
    seedMeal(services);
    await launchApp(services);

    await tapControl(/^Toast,/);
    await tapControl("Log again");
    await tapControl("Save");

    expect(getButton(/^Toast, Lunch · 12:30 PM/)).toBeOnTheScreen();
    expect(getButton(/^Toast, Breakfast · 8:00 AM/)).toBeOnTheScreen();
  });

  it("copies only the items and leaves the original unchanged", async () => {
    const { services, meal } = await launchDetail({ items: [buildRiceItem(150)], note: "With jam", hasPhoto: true });

    await tapControl("Log again");
    await tapControl("Save");

    expect(readStoredMeals(services)).toMatchObject([{ items: [{ grams: 150 }], note: null, photoUri: null }, meal]);
  });
});

describe("Delete", () => {
  it("keeps the meal on Cancel", async () => {
    const { services, meal } = await launchDetail();
    await tapControl("Delete");

    await tapControl("Cancel");

    expect(screen.queryByText("Delete this meal?")).toBeNull();
    expect(readStoredMeals(services)).toEqual([meal]);
  });

  it("deletes one meal and goes back one screen on a double tap", async () => {
    const services = createRiceServices();
    const otherMeal = seedMeal(services);
    seedMeal(services, { items: [buildItem({ name: "Soup" })] });
    await launchApp(services, { url: "/history" });
    await tapControl(/^Soup,/);
    await tapControl("Delete");

    await doubleTapControl("Delete meal");

    expect(readStoredMeals(services)).toEqual([otherMeal]);
    expect(getHeading("History")).toBeOnTheScreen();
  });

  it("reports a failed removal and keeps the meal with its photo", async () => {
    const { services, meal } = await launchDetail({ hasPhoto: true });
    injectFailure(services.keyValueStorage, "remove");
    await tapControl("Delete");

    await tapControl("Delete meal");

    expect(screen.getByText(/^That didn’t go through/)).toBeOnTheScreen();
    expect(readStoredMeals(services)).toEqual([meal]);
    expect([...services.photoStorage.photoUris]).toEqual([meal.photoUri]);
  });
});
