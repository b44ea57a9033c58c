import { screen } from "@testing-library/react-native";

import {
  createRiceServices,
  doubleTapControl,
  getButton,
  getHeading,
  launchApp,
  launchEditor,
  openLink,
  tapControl,
  typeText,
} from "@test/app";
import { buildItem, buildRiceItem, RICE_FIXTURE, seedMeal } from "@test/builders";
import { injectFailure, setSystemLanguages } from "@test/system";

async function launchSearch(services = createRiceServices()) {
  await launchApp(services, { url: "/log-meal" });
  await openLink("/food-search");
}

describe("with an empty query", () => {
  it("focuses the search box", async () => {
    await launchSearch();

    expect(screen.getByLabelText("Search foods")).toHaveProp("autoFocus", true);
  });

  it("lists recent foods, then common foods", async () => {
    const services = createRiceServices();
    seedMeal(services);

    await launchSearch(services);

    const texts = screen.getAllByText(/^(Recent|Toast|Common foods|Cooked white rice)$/);
    expect(texts.map(text => text.props.children)).toEqual(["Recent", "Toast", "Common foods", "Cooked white rice"]);
  });

  it("lists Korea's common foods in Korean", async () => {
    setSystemLanguages(["ko"]);
    const bagel = { ...RICE_FIXTURE, id: "bagel", nameKo: "베이글", commonnessKr: 2 };

    await launchSearch(createRiceServices({ loadFoodTable: () => [RICE_FIXTURE, bagel] }));

    expect(screen.getByText("쌀밥")).toBeOnTheScreen();
    expect(screen.queryByText("베이글")).toBeNull();
  });

  it("opens a recent manual item with its values", async () => {
    const services = createRiceServices();
    seedMeal(services, { items: [buildItem({ carbsG: 12.5 })] });
    await launchSearch(services);

    await tapControl(/^Toast,/);

    expect(screen.getByLabelText("Total carbs")).toHaveDisplayValue("12.5");
  });

  it("opens a recent table food in the serving that its row shows", async () => {
    const services = createRiceServices();
    seedMeal(services, { items: [buildRiceItem(150)] });
    await launchSearch(services);

    await tapControl(/^Cooked white rice, 150\sg/);

    expect(screen.getByLabelText("Amount in grams")).toHaveDisplayValue("150");
  });
});

describe("a result", () => {
  beforeEach(async () => {
    const services = createRiceServices();
    seedMeal(services, { items: [buildRiceItem(150)] });
    await launchSearch(services);
    await typeText("Search foods", "white");
  });

  it("shows its default portion, carbs and band", () => {
    expect(getButton("Cooked white rice, 1 bowl (200 g) · 56 g carbs, load estimate High")).toBeOnTheScreen();
  });

  it("shows the literal match in bold", () => {
    expect(screen.getByText("white")).toHaveStyle({ fontWeight: "700" });
  });

  it("opens in its default portion", async () => {
    await tapControl(/^Cooked white rice,/);

    expect(screen.getByRole("radio", { name: "1 bowl, 200 g" })).toBeChecked();
  });

  it("has manual entry below it", () => {
    expect(getButton("Enter “white” manually")).toBeOnTheScreen();
  });

  it("is replaced by the suggestions on Clear search", async () => {
    await tapControl("Clear search");

    expect(getHeading("Recent")).toBeOnTheScreen();
  });
});

describe("the “+” of a result", () => {
  beforeEach(async () => {
    await launchSearch();
    await typeText("Search foods", "rice");
  });

  it("stays in search, ready for the next query", async () => {
    await tapControl("Add Cooked white rice");

    expect(screen.getByLabelText("Search foods")).toHaveDisplayValue("");
    expect(screen.getByText("Added Cooked white rice (1 bowl)")).toBeOnTheScreen();
  });

  it("adds one portion to the footer's meal on a double tap", async () => {
    await doubleTapControl("Add Cooked white rice");

    expect(screen.getByText("1 food")).toBeOnTheScreen();
    expect(screen.getByText("Load estimate 40.9")).toBeOnTheScreen();
  });

  it("has its item in the editor after Done", async () => {
    await tapControl("Add Cooked white rice");

    await tapControl("Done");

    expect(screen.getByText("1 bowl · 56 g carbs · 260 kcal")).toBeOnTheScreen();
  });
});

describe("a query without a match", () => {
  it.each([
    "Zzyzx bun",
    "할머니 떡",
    "50% & a/b?c %41",
    "a+b #1",
    "{{count}} $t(x) <b>Mom's & co 🍚",
    "{{name}} $& $t(app.name)",
  ])("passes %j to manual entry as typed", async name => {
    await launchSearch();
    await typeText("Search foods", name);

    await tapControl(`Enter “${name}” manually`);

    expect(screen.getByLabelText("Name")).toHaveProp("value", name);
  });

  it("does not open manual entry for a full meal", async () => {
    await launchEditor({ items: Array.from({ length: 29 }, () => buildItem()) });
    await openLink("/food-search");
    await tapControl("Add Cooked white rice");

    await tapControl("Enter a food manually");

    expect(screen.getByText(/^A meal holds up to 30 foods/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Name")).toBeNull();
  });
});

describe("with an unreadable food table", () => {
  beforeEach(async () => {
    const services = createRiceServices();
    injectFailure(services, "loadFoodTable");
    await launchSearch(services);
    await typeText("Search foods", "rice");
  });

  it("shows “No match”", () => {
    expect(getHeading("No match")).toBeOnTheScreen();
  });

  it("adds a manual item and returns to the editor", async () => {
    await tapControl("Enter “rice” manually");
    await typeText("Total carbs", "40");
    await typeText("Calories", "200");

    await tapControl("Add");

    expect(getButton("Remove rice")).toBeOnTheScreen();
  });
});

it.each([
  ["white rice", "Results"],
  ["whtie rice", "Similar names"],
  ["truffle rice", "Similar names"],
])("lists the matches of %j under the heading %j", async (query, expectedHeading) => {
  await launchSearch();

  await typeText("Search foods", query);

  expect(getHeading(expectedHeading)).toBeOnTheScreen();
});
