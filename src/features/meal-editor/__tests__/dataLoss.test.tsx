import { screen } from "@testing-library/react-native";

import {
  addManualItem,
  createRiceServices,
  doubleTapControl,
  getButton,
  getHeading,
  launchApp,
  launchEditor,
  pickDateTime,
  restartApp,
  tapControl,
  typeText,
} from "@test/app";
import { buildItem, readStoredMeals, seedDraft, seedMeal } from "@test/builders";
import { TODAY } from "@test/clock";
import { injectFailure, triggerSystemBack } from "@test/system";

const RESTORED_MESSAGE = "Your unfinished meal was restored.";

describe("a double tap", () => {
  async function openEditorFromHistory() {
    const services = createRiceServices();
    seedDraft(services);
    await launchApp(services, { url: "/history" });
    await tapControl("Log meal");
    return services;
  }

  it("on Save stores one meal and goes back one screen", async () => {
    const services = await openEditorFromHistory();

    await doubleTapControl("Save");

    expect(readStoredMeals(services)).toHaveLength(1);
    expect(getHeading("History")).toBeOnTheScreen();
  });

  it("on Discard goes back one screen", async () => {
    await openEditorFromHistory();
    await tapControl("Close");

    await doubleTapControl("Discard");

    expect(getHeading("History")).toBeOnTheScreen();
  });
});

describe.each([
  ["the header button", () => tapControl("Close")],
  ["the system's back action", triggerSystemBack],
])("leaving by %s", (_exitName, leaveScreen) => {
  it("closes an unchanged form", async () => {
    await launchEditor();

    await leaveScreen();

    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it("closes a changed form only after a confirmation", async () => {
    await launchEditor();
    await typeText("Note (optional)", "With jam");

    await leaveScreen();
    await tapControl("Discard");

    expect(getHeading("Today")).toBeOnTheScreen();
  });
});

describe("the discard confirmation", () => {
  it.each([
    ["type", () => tapControl("Snack", "radio")],
    ["time", () => pickDateTime("Time", `${TODAY}T07:00`)],
    ["items", () => tapControl("Remove Toast")],
    ["photo", () => tapControl("Library")],
  ])("appears after a change to the %s", async (_fieldName, changeField) => {
    const services = createRiceServices();
    await launchApp(services, { url: `/log-meal?mealId=${seedMeal(services).id}` });
    await changeField();

    await tapControl("Close");

    expect(getHeading("Discard changes?")).toBeOnTheScreen();
  });

  it("keeps the form on Keep editing", async () => {
    await launchEditor({ note: "With jam" });
    await tapControl("Close");

    await tapControl("Keep editing");

    expect(screen.queryByText("Discard changes?")).toBeNull();
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("With jam");
  });
});

describe("a half-entered meal", () => {
  it("is restored whole after the system ends the app", async () => {
    const services = await launchEditor();
    await addManualItem({ name: "Soup" });
    await tapControl("Snack", "radio");
    await pickDateTime("Time", `${TODAY}T09:15`);
    await tapControl("Library");
    await typeText("Note (optional)", "With jam");

    await restartApp(services, "/log-meal");

    expect(screen.getByText(RESTORED_MESSAGE)).toBeOnTheScreen();
    expect(getButton(/^Soup,/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Snack" })).toBeChecked();
    expect(getButton("Time: 9:15 AM")).toBeOnTheScreen();
    expect(screen.getByLabelText("Meal photo")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("With jam");
  });

  it("is emptied by Start over", async () => {
    await launchEditor({ note: "With jam" });

    await tapControl("Start over");

    expect(screen.getByText("Add what you ate to see its estimate.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("");
    expect(getButton("Time: 12:30 PM")).toBeOnTheScreen();
  });

  it.each([[["Save"]], [["Close", "Discard"]], [["Start over", "Close"]]])("is not restored after %j", async names => {
    const services = await launchEditor({ note: "With jam" });
    for (const name of names) await tapControl(name);

    await restartApp(services, "/log-meal");

    expect(screen.queryByText(RESTORED_MESSAGE)).toBeNull();
  });

  it("is unchanged by the edit of a saved meal", async () => {
    const services = createRiceServices();
    seedDraft(services, { items: [buildItem({ name: "Soup" })] });
    await launchApp(services, { url: `/log-meal?mealId=${seedMeal(services).id}` });
    await typeText("Note (optional)", "With jam");
    await tapControl("Save");

    await tapControl("Log meal");

    expect(getButton(/^Soup,/)).toBeOnTheScreen();
  });
});

describe("when the storage write throws", () => {
  async function failSave() {
    const services = createRiceServices();
    const earlierMeal = seedMeal(services);
    await launchEditor({ items: [buildItem({ name: "Soup" })] }, services);
    const writeSpy = injectFailure(services.keyValueStorage, "set");
    await tapControl("Save");
    return { services, earlierMeal, writeSpy };
  }

  it("shows an error and keeps the draft and the earlier meals", async () => {
    const { services, earlierMeal } = await failSave();

    expect(screen.getByText(/^The meal could not be saved/)).toBeOnTheScreen();
    expect(getButton(/^Soup,/)).toBeOnTheScreen();
    expect(readStoredMeals(services)).toEqual([earlierMeal]);
  });

  it("saves on a retry once storage works", async () => {
    const { writeSpy } = await failSave();
    writeSpy.mockRestore();

    await tapControl("Save");

    expect(screen.getByLabelText("Meals: 2")).toBeOnTheScreen();
  });
});

describe("deleting from the editor", () => {
  it("closes the changed form and the detail screen after one confirmation", async () => {
    const services = createRiceServices();
    await launchApp(services, { url: `/meal/${seedMeal(services).id}` });
    await tapControl("Edit");
    await typeText("Note (optional)", "With jam");

    await tapControl("Delete");
    await tapControl("Delete meal");

    expect(getHeading("No meals today")).toBeOnTheScreen();
  });
});
