import { screen } from "@testing-library/react-native";

import { createRiceServices, getButton, getHeading, launchApp, launchEditor, openLink, tapControl } from "@test/app";
import { buildItem, readStoredMeals, seedMeal } from "@test/builders";

describe.each([
  ["/no/such/page", "Page not found"],
  ["/_sitemap", "Page not found"],
  ["/meal/deleted", "Meal not found"],
  ["/photo/deleted", "Meal not found"],
  ["/log-meal?mealId=deleted", "Meal not found"],
])("a link to %s, which does not exist", (url, expectedTitle) => {
  beforeEach(() => launchApp(createRiceServices(), { url }));

  it(`shows “${expectedTitle}”`, () => {
    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it("opens Home on Go to Home", async () => {
    await tapControl("Go to Home");

    expect(getHeading("Today")).toBeOnTheScreen();
  });
});

describe("a link at launch", () => {
  it("keeps Home below the linked screen", async () => {
    await launchApp(createRiceServices(), { url: "/about" });

    await tapControl("Back");

    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it.each(["/food-search", "/serving?foodId=rice-white-cooked", "/manual-item", "/camera"])(
    "opens the editor in place of %s, which needs a draft",
    async url => {
      await launchApp(createRiceServices(), { url });

      expect(getHeading("Log meal")).toBeOnTheScreen();
    },
  );

  it.each(["yesterday", "2026-02-31", "1999-01-01", "2030-01-01"])(
    "shows a week of the diary for History at day=%s",
    async day => {
      const services = createRiceServices();
      seedMeal(services);

      await launchApp(services, { url: `/history?day=${day}` });

      expect(getHeading("Oct 4 – Oct 10")).toBeOnTheScreen();
    },
  );
});

describe("a link while a new meal is half entered", () => {
  async function launchWithSavedMeal() {
    const services = createRiceServices();
    const savedMeal = seedMeal(services, { localTime: "2026-10-09T08:00", items: [buildItem({ name: "Soup" })] });
    await launchEditor({ items: [buildItem({ name: "Toast" })] }, services);
    return { services, savedMeal };
  }

  it("shows the meal behind the discard confirmation on the way Home", async () => {
    await launchWithSavedMeal();
    await openLink("/no/such/page");

    await tapControl("Go to Home");

    expect(getHeading("Discard changes?")).toBeOnTheScreen();
    expect(screen).toHavePathname("/log-meal");
  });

  it("reaches Home once the discard is confirmed", async () => {
    await launchWithSavedMeal();
    await openLink("/no/such/page");
    await tapControl("Go to Home");

    await tapControl("Discard");

    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it("returns to that meal instead of opening a second editor", async () => {
    const { services, savedMeal } = await launchWithSavedMeal();
    await openLink(`/meal/${savedMeal.id}`);

    await tapControl("Edit");

    expect(getButton(/^Toast,/)).toBeOnTheScreen();
    await tapControl("Save");
    expect(readStoredMeals(services)).toMatchObject([{ items: [{ name: "Toast" }] }, savedMeal]);
  });

  it("keeps that meal in the editor when the link names another", async () => {
    const { savedMeal } = await launchWithSavedMeal();

    await openLink(`/log-meal?mealId=${savedMeal.id}`);

    expect(getButton(/^Toast,/)).toBeOnTheScreen();
  });

  it("adds a manual item whose link names an item that is gone", async () => {
    await launchWithSavedMeal();
    await openLink("/manual-item?itemId=removed&name=Soup");

    await tapControl("Add");

    expect(getButton(/^Soup,/)).toBeOnTheScreen();
  });
});
