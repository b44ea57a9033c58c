import { randomUUID } from "node:crypto";

import { buildDraft, buildItem } from "@test/builders";
import { setClock, TODAY } from "@test/clock";

import { buildMeal, createEditDraft, createNewDraft } from "../mealDraft";

describe("createNewDraft", () => {
  it("starts empty at the current time", () => {
    expect(createNewDraft(() => "new-id")).toEqual({
      mealId: "new-id",
      mealType: null,
      eatenAt: `${TODAY}T12:30:00-04:00`,
      note: "",
      photoUri: null,
      items: [],
    });
  });

  it("copies the items of a repeated meal under new ids", () => {
    const meal = buildMeal(buildDraft());
    const createId = jest.fn().mockReturnValueOnce("meal-id").mockReturnValueOnce("item-id");

    expect(createNewDraft(createId, meal).items).toEqual([{ ...meal.items[0], id: "item-id", mealId: "meal-id" }]);
  });

  it("omits the type, note and photo of a repeated meal", () => {
    const meal = buildMeal(buildDraft({ mealType: "snack", note: "Picnic", photoUri: "photos/a.jpg" }));

    expect(createNewDraft(randomUUID, meal)).toMatchObject({ mealType: null, note: "", photoUri: null });
  });
});

describe("buildMeal", () => {
  it.each([
    ["2026-10-06T07:30", "Asia/Seoul", "2026-10-06"],
    ["2026-10-05T19:00", "America/Los_Angeles", "2026-10-05"],
  ])("puts a meal at %s in %s on %s", (localTime, timeZone, expected) => {
    setClock(localTime, timeZone);

    expect(buildMeal(buildDraft({ localTime })).localDay).toBe(expected);
  });

  it.each([
    [" \n ", null],
    [" Picnic ", "Picnic"],
    ["{{count}} $t(x) <b>Mom's & co 🍚", "{{count}} $t(x) <b>Mom's & co 🍚"],
  ])("stores the note %j as %j", (note, expected) => {
    expect(buildMeal(buildDraft({ note })).note).toBe(expected);
  });

  it("accepts 30 items", () => {
    expect(buildMeal(buildDraft({ items: Array(30).fill(buildItem()) })).items).toHaveLength(30);
  });

  it.each([
    ["no items", { items: [] }, "received 0"],
    ["31 items", { items: Array(31).fill(buildItem()) }, "received 31"],
    ["a note of 501 characters", { note: "a".repeat(501) }, "note"],
    ["a time 6 minutes ahead", { localTime: `${TODAY}T12:36` }, "future"],
    ["a time that could not be read back", { eatenAt: `${TODAY}T08:00` }, "eatenAt"],
    ["an item that could not be read back", { items: [{ ...buildItem(), grams: -1 }] }, "grams"],
  ])("rejects a draft with %s", (_, fields, message) => {
    expect(() => buildMeal(buildDraft(fields))).toThrow(message);
  });

  it.each([
    ["three days later", "2026-10-09T19:00", "Asia/Seoul"],
    ["after a move to Los Angeles", "2026-10-05T22:00", "America/Los_Angeles"],
    ["after the clock is set back", "2026-10-01T12:00", "Asia/Seoul"],
  ])("changes only the note and updatedAt when the note is edited %s", (_, localTime, timeZone) => {
    setClock("2026-10-06T08:00", "Asia/Seoul");
    const meal = buildMeal(buildDraft({ localTime: "2026-10-06T08:00" }));
    setClock(localTime, timeZone);

    const editedMeal = buildMeal({ ...createEditDraft(meal), note: "Edited" }, meal);

    expect(editedMeal).toEqual({ ...meal, note: "Edited", updatedAt: new Date().toISOString() });
  });

  it("rejects an edit that moves the meal into the future", () => {
    const meal = buildMeal(buildDraft());

    expect(() => buildMeal({ ...createEditDraft(meal), eatenAt: `${TODAY}T23:30:00-04:00` }, meal)).toThrow("future");
  });
});
