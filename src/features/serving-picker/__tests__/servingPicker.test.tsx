import { screen } from "@testing-library/react-native";

import {
  createRiceServices,
  doubleTapControl,
  getButton,
  getHeading,
  launchApp,
  launchEditor,
  openLink,
  openServingPicker,
  tapControl,
  typeText,
} from "@test/app";
import { buildItem, buildRiceItem, RICE_FIXTURE, seedCustomFood } from "@test/builders";
import { setSystemLanguages } from "@test/system";

const GRAMS_MESSAGE = "Enter an amount above 0 and up to 2,000 g.";

async function launchPicker(services = createRiceServices(), foodId = RICE_FIXTURE.id) {
  await launchApp(services, { url: "/log-meal" });
  await openLink(`/serving?foodId=${foodId}`);
}

describe("a serving of rice", () => {
  it("adds 70 g typed over a bowl while the field has focus", async () => {
    await launchPicker();
    await tapControl("1 bowl, 200 g", "radio");
    await tapControl("Grams", "radio");
    await typeText("Amount in grams", "70");

    await tapControl("Add");

    expect(screen.getByText("70 g · 19.6 g carbs · 91 kcal")).toBeOnTheScreen();
    expect(screen.getByLabelText("Glucose load: 14.3")).toBeOnTheScreen();
  });

  it("rounds the grams of ⅓ bowl first", async () => {
    await launchPicker();

    await tapControl("⅓", "radio");

    expect(screen.getByLabelText("Amount in grams")).toHaveProp("placeholder", "66.7");
    expect(screen.getByLabelText("Carbs: 18.7 g")).toBeOnTheScreen();
    expect(screen.getByLabelText("Calories: 86.7 kcal")).toBeOnTheScreen();
    expect(screen.getByLabelText("Load · estimate: 13.7")).toBeOnTheScreen();
  });

  it.each([
    ["More", "1½"],
    ["Less", "½"],
  ])("steps from one bowl with %s to %s", async (controlName, expectedQuantity) => {
    await launchPicker();

    await tapControl(controlName);

    expect(screen.getByLabelText("How many?")).toHaveDisplayValue(expectedQuantity);
  });

  it("is measured in ounces in English", async () => {
    await launchPicker();
    await tapControl(/^1 oz/, "radio");
    await typeText("How many?", "4");

    await tapControl("Add");

    expect(screen.getByText("4 oz · 31.8 g carbs · 147.4 kcal")).toBeOnTheScreen();
  });

  it("has Korean portion words and no ounces in Korean", async () => {
    setSystemLanguages(["ko"]);

    await launchPicker();

    expect(screen.getByRole("radio", { name: "1그릇, 200 g" })).toBeChecked();
    expect(screen.queryByText(/온스/)).toBeNull();
  });

  it("is valid at 2,000 g, although its carbs exceed the limit of a manual item", async () => {
    await launchPicker();
    await typeText("Amount in grams", "2000");

    await tapControl("Add");

    expect(screen.getByText("2,000 g · 560 g carbs · 2,600 kcal")).toBeOnTheScreen();
  });

  it("is refused at 11 bowls with the grams message", async () => {
    await launchPicker();

    await typeText("How many?", "11");

    expect(screen.getByText(GRAMS_MESSAGE)).toBeOnTheScreen();
    expect(getButton("Add")).toBeDisabled();
  });

  it("is added once, with one navigation, on a double tap", async () => {
    await launchEditor();
    await openServingPicker("Cooked white rice");

    await doubleTapControl("Add");

    expect(screen.getAllByLabelText("Remove Cooked white rice")).toHaveLength(1);
    expect(getHeading("Log meal")).toBeOnTheScreen();
    expect(screen.queryByText("Discard changes?")).toBeNull();
  });
});

describe("typed grams", () => {
  it.each([
    ["7,5", "2.1"],
    ["12.", "3.4"],
  ])("reads %j without rewriting it", async (text, expectedCarbs) => {
    await launchPicker();

    await typeText("Amount in grams", text);

    expect(screen.getByLabelText(`Carbs: ${expectedCarbs} g`)).toBeOnTheScreen();
    expect(screen.getByLabelText("Amount in grams")).toHaveProp("value", text);
  });

  it.each([
    ["1,200", /^That comma can be read two ways/],
    ["12g", /^Use digits only/],
  ])("refuses %j with a message", async (text, expectedMessage) => {
    await launchPicker();

    await typeText("Amount in grams", text);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getButton("Add")).toBeDisabled();
  });

  it("disables Add without a message while empty", async () => {
    await launchPicker();

    await tapControl("Grams", "radio");

    expect(screen.queryByRole("alert")).toBeNull();
    expect(getButton("Add")).toBeDisabled();
  });
});

describe("the basis of the figures", () => {
  it.each([
    [{ giBasis: "same" }, "Glycemic index 73 · published value"],
    [{ giBasis: "similar" }, "Glycemic index 73 · from a similar food"],
    [{ gi: null, giBasis: null }, "Glycemic index 55 · typical value used"],
    [{ sourceRef: "sr28:1" }, "Source: USDA Standard Reference 28"],
  ])("of a food with %j is “%s”", async (fields, expectedText) => {
    await launchPicker(createRiceServices({ loadFoodTable: () => [{ ...RICE_FIXTURE, ...fields }] }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("changing an item", () => {
  it("reopens its portion and quantity", async () => {
    await launchPicker();
    await tapControl("½", "radio");
    await tapControl("Add");

    await tapControl(/^Cooked white rice,/);

    expect(screen.getByRole("radio", { name: "1 bowl, 200 g" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "½" })).toBeChecked();
  });

  it("shows the meal's band with the new serving in place of the old", async () => {
    await launchEditor({ items: [buildItem({ carbsG: 10 }), buildRiceItem(200)] });
    await tapControl(/^Cooked white rice,/);

    await typeText("Amount in grams", "50");

    expect(screen.getByText("Medium 15.2")).toBeOnTheScreen();
  });
});

describe("a custom food", () => {
  beforeEach(async () => {
    const services = createRiceServices();
    await launchPicker(services, seedCustomFood(services).id);
  });

  it("has no grams field", () => {
    expect(screen.queryByLabelText("Amount in grams")).toBeNull();
  });

  it("is measured in servings", async () => {
    await typeText("Servings", "2");
    await tapControl("Add");

    expect(screen.getByText("2 servings · 60 g carbs · 400 kcal")).toBeOnTheScreen();
  });

  it("is refused at 0 servings", async () => {
    await typeText("Servings", "0");

    expect(screen.getByText("Enter more than 0 and up to 50 servings.")).toBeOnTheScreen();
    expect(getButton("Add")).toBeDisabled();
  });
});
