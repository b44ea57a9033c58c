import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  createRiceServices,
  getButton,
  launchApp,
  launchEditor,
  pickDateTime,
  tapControl,
  typeText,
} from "@test/app";
import { readStoredMeals, seedMeal } from "@test/builders";
import { setClock, TODAY } from "@test/clock";

/** Opens a new meal of one item at the current time. */
async function launchFilledEditor() {
  const services = createRiceServices();
  const { id } = seedMeal(services, { localTime: "2026-01-01T08:00" });
  return launchApp(services, { url: `/log-meal?repeatMealId=${id}` });
}

describe("the type of a new meal", () => {
  it.each([
    ["01:00", "Breakfast"],
    ["10:29", "Breakfast"],
    ["10:30", "Lunch"],
    ["15:00", "Dinner"],
    ["21:00", "Snack"],
  ])("defaults at %s to %s", async (clockTime, expectedType) => {
    setClock(`${TODAY}T${clockTime}`);

    await launchEditor();

    expect(screen.getByRole("radio", { name: expectedType })).toBeChecked();
  });

  it("follows a changed time", async () => {
    await launchEditor();

    await pickDateTime("Time", `${TODAY}T08:00`);

    expect(screen.getByRole("radio", { name: "Breakfast" })).toBeChecked();
  });

  it("stops following the time once the user picks one", async () => {
    await launchEditor();
    await tapControl("Lunch", "radio");

    await pickDateTime("Time", `${TODAY}T08:00`);

    expect(screen.getByRole("radio", { name: "Lunch" })).toBeChecked();
  });
});

describe("the day of a new meal", () => {
  it.each([
    ["2026-10-06T07:30", "Asia/Seoul", "2026-10-06"],
    ["2026-10-05T19:00", "America/Los_Angeles", "2026-10-05"],
  ])("at %s in %s is %s", async (localTime, timeZone, expectedDay) => {
    setClock(localTime, timeZone);
    const services = await launchFilledEditor();

    await tapControl("Save");

    expect(readStoredMeals(services)[0].localDay).toBe(expectedDay);
    expect(screen.getByLabelText("Meals: 1")).toBeOnTheScreen();
  });

  it("is named in the confirmation when it is not today", async () => {
    await launchFilledEditor();
    await pickDateTime("Date", "2026-10-09T00:00");

    await tapControl("Save");

    expect(screen.getByText("Meal saved · Yesterday")).toBeOnTheScreen();
  });

  it("is unchanged when the picker is cancelled", async () => {
    await launchEditor();
    await tapControl("Date: Today");

    fireEvent(screen.getByLabelText("System picker"), "cancel");

    expect(screen.queryByLabelText("System picker")).toBeNull();
    expect(getButton("Date: Today")).toBeOnTheScreen();
  });
});

describe("setting the time to 23:30 at 00:20", () => {
  beforeEach(async () => {
    setClock(`${TODAY}T00:20`);
    await launchFilledEditor();
    await pickDateTime("Time", `${TODAY}T23:30`);
  });

  it("disables Save with a message", () => {
    expect(screen.getByText(/^That time is in the future/)).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  it("keeps the time and enables Save once yesterday is chosen", async () => {
    await pickDateTime("Date", "2026-10-09T00:00");

    expect(getButton("Time: 11:30 PM")).toBeOnTheScreen();
    expect(getButton("Save")).toBeEnabled();
  });
});

describe("a time slightly ahead of the clock", () => {
  it("is accepted up to 5 minutes", async () => {
    await launchFilledEditor();

    await pickDateTime("Time", `${TODAY}T12:35`);

    expect(getButton("Save")).toBeEnabled();
  });

  it("is accepted once the clock has reached it", async () => {
    await launchFilledEditor();
    await pickDateTime("Time", `${TODAY}T12:40`);

    await advanceTime(10 * 60_000);

    expect(screen.queryByText(/^That time is in the future/)).toBeNull();
    expect(getButton("Save")).toBeEnabled();
  });
});

describe("editing only the note", () => {
  async function editNote(services, meal) {
    await launchApp(services, { url: `/meal/${meal.id}` });
    await tapControl("Edit");
    await typeText("Note (optional)", "With jam");
    await tapControl("Save");
  }

  it("changes nothing else three days later", async () => {
    const services = createRiceServices();
    const meal = seedMeal(services);
    setClock("2026-10-13T19:00");

    await editNote(services, meal);

    expect(readStoredMeals(services)).toEqual([{ ...meal, note: "With jam", updatedAt: expect.any(String) }]);
  });

  it("keeps 08:00 on the same day after a move from Seoul to Los Angeles", async () => {
    setClock("2026-10-06T08:00", "Asia/Seoul");
    const services = createRiceServices();
    const meal = seedMeal(services, { localTime: "2026-10-06T08:00" });
    setClock("2026-10-06T06:00", "America/Los_Angeles");

    await editNote(services, meal);

    expect(screen.getByText("Tue, Oct 6 · 8:00 AM")).toBeOnTheScreen();
    expect(readStoredMeals(services)).toMatchObject([{ eatenAt: "2026-10-06T08:00:00+09:00", note: "With jam" }]);
  });

  it("is saved after the clock is set back before the meal", async () => {
    const services = createRiceServices();
    const meal = seedMeal(services);
    setClock(`${TODAY}T06:00`);

    await editNote(services, meal);

    expect(readStoredMeals(services)).toMatchObject([{ note: "With jam" }]);
  });
});
