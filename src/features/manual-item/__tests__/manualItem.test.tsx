import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import {
  addManualItem,
  advanceTime,
  doubleTapControl,
  fillManualItem,
  getButton,
  getHeading,
  launchEditor,
  tapControl,
  typeText,
} from "@test/app";
import { buildItem, readStoredMeals } from "@test/builders";
import { injectFailure } from "@test/system";

/** Opens the sheet on a valid item, so that one typed field decides whether Update is enabled. */
async function launchFilledSheet() {
  const services = await launchEditor({ items: [buildItem({ gi: 100 })] });
  await tapControl(/^Toast,/);
  return services;
}

describe("the empty sheet", () => {
  beforeEach(async () => {
    await launchEditor();
    await tapControl("Add manually");
  });

  it("disables Add and shows no error", () => {
    expect(getButton("Add")).toBeDisabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it.each([
    ["Name", "Enter a name."],
    ["Total carbs", "Enter a number."],
  ])("asks for %s once the user leaves it blank", async (label, expectedMessage) => {
    fireEvent(screen.getByLabelText(label), "blur");
    await advanceTime();

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  });

  it("moves to the next field on the return key", () => {
    const focusMock = jest.mocked(TextInput.prototype.focus).mockClear();

    for (const label of ["Name", "Total carbs", "Calories"]) fireEvent(screen.getByLabelText(label), "submitEditing");

    const focusedLabels = focusMock.mock.contexts.map(input => input.props["aria-label"]);
    expect(focusedLabels).toEqual(["Total carbs", "Calories", "Glycemic index (optional)"]);
  });
});

describe("a typed number", () => {
  it.each([
    ["7,5", "Low 7.5"],
    ["7.5", "Low 7.5"],
    [" 7.5 ", "Low 7.5"],
    ["７.５", "Low 7.5"],
    [".5", "Low 0.5"],
    ["12.", "Medium 12.0"],
  ])("%j g at GI 100 shows %s, in the same input with its text as typed", async (text, expectedLoad) => {
    await launchFilledSheet();
    const input = screen.getByLabelText("Total carbs");

    await typeText("Total carbs", text);

    expect(screen.getByText(expectedLoad)).toBeOnTheScreen();
    expect(input).toBeOnTheScreen();
    expect(input).toHaveProp("value", text);
  });

  it.each([
    ["1,200", "Calories", /^That comma can be read two ways/],
    ["1.2.3", "Total carbs", /^Use digits only/],
    ["12g", "Total carbs", /^Use digits only/],
    ["1e2", "Total carbs", /^Use digits only/],
    ["-3", "Total carbs", /^Use digits only/],
    ["501", "Total carbs", "Enter 0 to 500."],
    ["5001", "Calories", "Enter 0 to 5,000."],
    ["111", "Glycemic index (optional)", "Enter 0 to 110."],
  ])("%j in %s is refused with a message", async (text, label, expectedMessage) => {
    await launchFilledSheet();

    await typeText(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton("Update")).toBeDisabled();
  });

  it("0 as the GI stays 0", async () => {
    const services = await launchEditor();
    await addManualItem({ gi: "0" });

    await tapControl("Save");

    expect(readStoredMeals(services)[0].items).toMatchObject([{ gi: 0, giIsDefault: false, itemLoad: 0 }]);
  });
});

describe("the name", () => {
  it("is accepted whole at 80 characters", async () => {
    const name = `${"a".repeat(79)}밥`;
    await launchFilledSheet();
    await typeText("Name", name);

    await tapControl("Update");

    expect(getButton(`Remove ${name}`)).toBeOnTheScreen();
  });

  it("is refused at 81 characters by a message instead of maxLength", async () => {
    await launchFilledSheet();

    await typeText("Name", `${"a".repeat(80)}밥`);

    expect(screen.getByText("A name can have up to 80 characters.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).not.toHaveProp("maxLength");
  });

  it("keeps its spaces and unfinished Hangul in the field", async () => {
    await launchFilledSheet();

    await typeText("Name", " 김ㅂ ");

    expect(screen.getByLabelText("Name")).toHaveProp("value", " 김ㅂ ");
  });
});

describe("submitting", () => {
  it("adds one item, with one navigation, on a double tap", async () => {
    await launchEditor();
    await fillManualItem();

    await doubleTapControl("Add");

    expect(screen.getAllByLabelText("Remove Toast")).toHaveLength(1);
    expect(screen.queryByText("Discard changes?")).toBeNull();
  });

  it("ignores a second tap that lands on the editor's Save", async () => {
    const services = await launchEditor();
    await fillManualItem();

    fireEvent.press(getButton("Add"));
    await tapControl("Save");

    expect(readStoredMeals(services)).toEqual([]);
  });

  it("replaces the changed item", async () => {
    await launchFilledSheet();
    await typeText("Total carbs", "35");

    await tapControl("Update");

    expect(screen.getByLabelText("Carbs: 35 g")).toBeOnTheScreen();
  });

  it("keeps a blank GI blank when the item is reopened", async () => {
    await launchEditor();
    await addManualItem();

    await tapControl(/^Toast,/);

    expect(screen.getByLabelText("Glycemic index (optional)")).toHaveDisplayValue("");
  });
});

describe("Save as custom food", () => {
  async function fillCustomFood() {
    const services = await launchEditor();
    await fillManualItem({ name: "Granola" });
    await tapControl("Save as custom food", "switch");
    return services;
  }

  it("puts the food in search with a “mine” tag", async () => {
    await fillCustomFood();
    await tapControl("Add");

    await tapControl("Add from database");
    await typeText("Search foods", "gran");

    expect(getButton(/^Granola, mine,/)).toBeOnTheScreen();
    expect(screen.getByText("mine")).toBeOnTheScreen();
  });

  it("keeps the typed values when the write fails", async () => {
    const services = await fillCustomFood();
    injectFailure(services.keyValueStorage, "set");

    await tapControl("Add");

    expect(screen.getByText(/^That didn’t go through/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Granola");
  });
});

describe("closing the sheet", () => {
  it("needs no confirmation while it is unchanged", async () => {
    await launchFilledSheet();

    await tapControl("Close");

    expect(screen.queryByLabelText("Name")).toBeNull();
  });

  it.each([
    ["a field", () => typeText("Name", "Rye toast")],
    ["the switch", () => tapControl("Save as custom food", "switch")],
  ])("asks first after a change to %s", async (_controlName, changeControl) => {
    await launchFilledSheet();
    await changeControl();

    await tapControl("Close");

    expect(getHeading("Discard changes?")).toBeOnTheScreen();
  });
});
