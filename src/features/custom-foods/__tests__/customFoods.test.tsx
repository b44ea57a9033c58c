import { screen } from "@testing-library/react-native";

import { createDefaultItem } from "@/entities/meal/model/itemValues";
import {
  createRiceServices,
  doubleTapControl,
  getButton,
  getHeading,
  launchApp,
  openLink,
  tapControl,
  typeText,
} from "@test/app";
import { readStoredMeals, seedCustomFood, seedMeal } from "@test/builders";
import { injectFailure } from "@test/system";

/** Starts on the list with one food, which a past meal uses. */
async function launchCustomFoods(foodValues = {}) {
  const services = createRiceServices();
  const meal = seedMeal(services, { items: [createDefaultItem(seedCustomFood(services, foodValues))] });
  await launchApp(services, { url: "/custom-foods" });
  return { services, meal };
}

async function changeCarbs(text) {
  await tapControl(/^Edit Granola/);
  await typeText("Total carbs", text);
  await tapControl("Save");
}

async function deleteFood() {
  await tapControl("Delete Granola");
  await tapControl("Delete");
}

describe("the list", () => {
  it("gains one food on a double tap of Save", async () => {
    await launchApp(createRiceServices(), { url: "/custom-foods" });
    await tapControl("New custom food");
    await typeText("Name", "Granola");
    await typeText("Total carbs", "30");
    await typeText("Calories", "200");

    await doubleTapControl("Save");

    expect(getButton("Edit Granola, 30 g carbs, 200 kcal")).toBeOnTheScreen();
  });

  it("shows an edit at once", async () => {
    await launchCustomFoods();

    await changeCarbs("45");

    expect(getButton("Edit Granola, 45 g carbs, 200 kcal, GI 50")).toBeOnTheScreen();
  });

  it("shows the empty state after the last food is deleted", async () => {
    await launchCustomFoods();

    await deleteFood();

    expect(getHeading("No custom foods yet")).toBeOnTheScreen();
  });

  it("names the food exactly as typed in the delete confirmation", async () => {
    const name = "{{count}} $t(x) <b>Mom's & co 🍚";
    await launchCustomFoods({ name });

    await tapControl(`Delete ${name}`);

    expect(screen.getByText(`“${name}” will no longer appear in search. Past meals don’t change.`)).toBeOnTheScreen();
  });

  it("reports an unreadable food beside the others", async () => {
    const services = createRiceServices();
    seedCustomFood(services);
    services.keyValueStorage.set("customFood:truncated", '{"id":');

    await launchApp(services, { url: "/custom-foods" });

    expect(screen.getByText(/^1 custom food could not be read/)).toBeOnTheScreen();
    expect(getButton(/^Edit Granola/)).toBeOnTheScreen();
  });
});

describe("the edit sheet", () => {
  it("asks before discarding a change", async () => {
    await launchCustomFoods();
    await tapControl(/^Edit Granola/);
    await typeText("Total carbs", "45");

    await tapControl("Close");
    await tapControl("Discard");

    expect(getButton(/^Edit Granola, 30\sg/)).toBeOnTheScreen();
  });

  it("keeps the typed values when the write fails", async () => {
    const { services } = await launchCustomFoods();
    injectFailure(services.keyValueStorage, "set");

    await changeCarbs("45");

    expect(screen.getByText(/^That didn’t go through/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Total carbs")).toHaveDisplayValue("45");
  });
});

describe("a food used in a past meal", () => {
  it("leaves the meal's values unchanged through its edit, its deletion and an edit of the note", async () => {
    const { services, meal } = await launchCustomFoods();
    await changeCarbs("45");
    await deleteFood();

    await openLink(`/log-meal?mealId=${meal.id}`);
    await typeText("Note (optional)", "With milk");
    await tapControl("Save");

    expect(readStoredMeals(services)).toEqual([{ ...meal, note: "With milk", updatedAt: expect.any(String) }]);
  });

  it("opens with the meal's own values after its deletion", async () => {
    const { meal } = await launchCustomFoods();
    await deleteFood();
    await openLink(`/log-meal?mealId=${meal.id}`);

    await tapControl(/^Granola,/);

    expect(screen.getByLabelText("Total carbs")).toHaveDisplayValue("30");
  });

  it("is added from the recent foods with its edited values", async () => {
    await launchCustomFoods();
    await changeCarbs("45");
    await openLink("/log-meal");

    await tapControl(/^Add Granola/);

    expect(screen.getByLabelText("Carbs: 45 g")).toBeOnTheScreen();
  });

  it("is removed from the recent foods when deleted", async () => {
    await launchCustomFoods();
    await deleteFood();

    await openLink("/log-meal");

    expect(screen.queryByText("Granola")).toBeNull();
  });
});
