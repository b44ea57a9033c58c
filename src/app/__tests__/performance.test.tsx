import { screen } from "@testing-library/react-native";

import { createRiceServices, getButton, launchApp, launchEditor, tapControl, typeText } from "@test/app";
import { buildItem, buildRiceItem, RICE_FIXTURE, seedDailyMeals, seedMeal } from "@test/builders";

describe("the food table", () => {
  it("is not loaded for Home, even to show a meal of table foods", async () => {
    const services = createRiceServices({ loadFoodTable: jest.fn(() => [RICE_FIXTURE]) });
    seedMeal(services, { items: [buildRiceItem()] });

    await launchApp(services);

    expect(getButton(/^Cooked white rice,/)).toBeOnTheScreen();
    expect(services.loadFoodTable).not.toHaveBeenCalled();
  });
});

describe("the editor's item list", () => {
  /** React gives a host element a new props object on each render, so an identical object means no render. */
  async function detectRowRender(runAction) {
    const getRowProps = () => screen.getByLabelText(/^Toast,/, { includeHiddenElements: true }).props;
    const previousProps = getRowProps();
    await runAction();
    return getRowProps() !== previousProps;
  }

  beforeEach(async () => {
    const services = createRiceServices();
    const meal = seedMeal(services, { items: [buildItem(), buildRiceItem()] });
    await launchApp(services, { url: `/log-meal?mealId=${meal.id}` });
  });

  it("renders when an item is removed", async () => {
    expect(await detectRowRender(() => tapControl("Remove Cooked white rice"))).toBe(true);
  });

  it("does not render for a keystroke in the note", async () => {
    expect(await detectRowRender(() => typeText("Note (optional)", "a"))).toBe(false);
  });

  it("does not render for a keystroke in the note of a new meal, which is also stored", async () => {
    screen.unmount();
    await launchEditor({ items: [buildItem()] });

    expect(await detectRowRender(() => typeText("Note (optional)", "a"))).toBe(false);
  });

  it("does not render for a keystroke in a serving's grams", async () => {
    await tapControl(/^Cooked white rice,/);

    expect(await detectRowRender(() => typeText("Amount in grams", "7"))).toBe(false);
  });

  it("does not render for a keystroke in a manual item's carbs", async () => {
    await tapControl(/^Toast,/);

    expect(await detectRowRender(() => typeText("Total carbs", "7"))).toBe(false);
  });
});

describe("a diary of three years", () => {
  const MAX_HISTORY_ROW_COUNT = 30;

  /** Returns the number of meal records that the launch read. */
  async function launchLongDiary(url) {
    const services = createRiceServices();
    seedDailyMeals(services, 3 * 365);
    const getString = jest.spyOn(services.keyValueStorage, "getString");
    await launchApp(services, { url });
    return new Set(getString.mock.calls.flat().filter(key => key.startsWith("meal:"))).size;
  }

  it("has only the last 7 days read by Home", async () => {
    expect(await launchLongDiary("/")).toBe(7);
  });

  it("has a bounded number of meals read by History", async () => {
    expect(await launchLongDiary("/history")).toBeLessThanOrEqual(MAX_HISTORY_ROW_COUNT);
  });

  it("has a bounded number of rows mounted by History", async () => {
    await launchLongDiary("/history");

    expect(screen.getAllByLabelText(/^Toast,/).length).toBeLessThanOrEqual(MAX_HISTORY_ROW_COUNT);
  });
});
