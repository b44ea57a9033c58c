import { buildDraft, buildItem, buildRiceItem, readStoredMeals, seedMeal } from "@test/builders";
import { TODAY } from "@test/clock";

import { createDefaultItem } from "../../model/itemValues";
import { createEditDraft } from "../../model/mealDraft";
import { launchStores, throwWriteError, WRITE_ERROR } from "./testContext";

describe("saveMeal", () => {
  it("keeps the meal across a restart", () => {
    const { diary, services } = launchStores();

    const meal = diary.saveMeal(buildDraft({ note: "{{count}} $t(x) <b>Mom's & co 🍚" }));

    expect(launchStores(services).diary.findMeal(meal.id)).toEqual(meal);
  });

  it("stores one meal when a draft is saved twice", () => {
    const { diary, services } = launchStores();
    const draft = buildDraft();

    diary.saveMeal(draft);
    diary.saveMeal(draft);

    expect(readStoredMeals(services)).toHaveLength(1);
  });

  it("keeps the totals when a meal is reopened and saved", () => {
    const { diary } = launchStores();
    const { id } = diary.saveMeal(buildDraft({ items: [buildRiceItem(250)] }));

    diary.saveMeal(createEditDraft(diary.findMeal(id)));

    expect(diary.findMeal(id)).toMatchObject({ totalCarbsG: 70, totalKcal: 325, glycemicLoad: 51.1 });
  });

  it("moves a meal's totals to its new day", () => {
    const { diary } = launchStores();
    diary.saveMeal(buildDraft({ items: [buildItem({ carbsG: 10 })] }));
    const meal = diary.saveMeal(buildDraft({ items: [buildItem({ carbsG: 30 })] }));

    diary.saveMeal({ ...createEditDraft(meal), eatenAt: "2026-10-09T08:00:00-04:00" });

    expect(diary.readWeek(TODAY).map(day => day.totalCarbsG)).toEqual([0, 0, 0, 0, 0, 30, 10]);
  });

  it("deletes a photo that the edit removed", () => {
    const { diary, services, photoStorage } = launchStores();
    const meal = seedMeal(services, { hasPhoto: true });

    diary.saveMeal({ ...createEditDraft(meal), photoUri: null });

    expect([...photoStorage.photoUris]).toEqual([]);
  });

  it("throws and leaves the diary unchanged when the write fails", () => {
    const { diary, services, storage } = launchStores();
    const meal = seedMeal(services);
    jest.spyOn(storage, "set").mockImplementation(throwWriteError);

    expect(() => diary.saveMeal({ ...createEditDraft(meal), note: "Edited" })).toThrow(WRITE_ERROR);
    expect(readStoredMeals(services)).toEqual([meal]);
  });

  it("keeps the values of a custom food that was since edited and deleted", () => {
    const { diary, catalogStore } = launchStores();
    const catalog = catalogStore.getState();
    const food = catalog.saveCustomFood({ name: "Bun", carbsG: 40, kcal: 210, gi: null });
    const meal = diary.saveMeal(buildDraft({ items: [createDefaultItem(food)] }));
    catalog.saveCustomFood({ name: "Small bun", carbsG: 10, kcal: 50, gi: 30 }, food);
    catalog.deleteCustomFood(food.id);

    diary.saveMeal({ ...createEditDraft(diary.findMeal(meal.id)), note: "Edited" });

    expect(diary.findMeal(meal.id)).toEqual({ ...meal, note: "Edited" });
  });
});

describe("deleteMeal", () => {
  it("removes only the given meal", () => {
    const { diary, services } = launchStores();
    const remainingMeal = seedMeal(services);

    diary.deleteMeal(seedMeal(services).id);

    expect(readStoredMeals(services)).toEqual([remainingMeal]);
  });

  it("deletes the meal's photo file", () => {
    const { diary, services, photoStorage } = launchStores();

    diary.deleteMeal(seedMeal(services, { hasPhoto: true }).id);

    expect([...photoStorage.photoUris]).toEqual([]);
  });

  it("ignores an unknown id", () => {
    expect(() => launchStores().diary.deleteMeal("unknown")).not.toThrow();
  });

  it("throws and keeps the photo when the removal fails", () => {
    const { diary, services, storage, photoStorage } = launchStores();
    const meal = seedMeal(services, { hasPhoto: true });
    jest.spyOn(storage, "remove").mockImplementation(throwWriteError);

    expect(() => diary.deleteMeal(meal.id)).toThrow(WRITE_ERROR);
    expect([...photoStorage.photoUris]).toEqual([meal.photoUri]);
  });
});

describe("readDay", () => {
  it("lists the latest meal first", () => {
    const { diary, services } = launchStores();
    const [second, third, first] = ["09:00", "12:00", "07:00"].map(time =>
      seedMeal(services, { localTime: `${TODAY}T${time}` }),
    );

    expect(diary.readDay(TODAY).meals).toEqual([third, second, first]);
  });

  it("orders meals of the same time by when they were logged", () => {
    const { diary, services } = launchStores();
    const olderMeal = seedMeal(services);
    jest.advanceTimersByTime(1000);
    const newerMeal = seedMeal(services);

    expect(diary.readDay(TODAY).meals).toEqual([newerMeal, olderMeal]);
  });
});

describe("start-up", () => {
  it("reads no meal from before the week", () => {
    const { services, storage } = launchStores();
    const oldMeal = seedMeal(services, { localTime: "2026-10-03T08:00", hasPhoto: true });
    const getString = jest.spyOn(storage, "getString");

    launchStores(services).diary.readWeek(TODAY);

    expect(getString).not.toHaveBeenCalledWith(`meal:${oldMeal.id}`);
  });

  it("does not list the storage keys", () => {
    const { services, storage } = launchStores();
    seedMeal(services, { hasPhoto: true });
    const getAllKeys = jest.spyOn(storage, "getAllKeys");

    launchStores(services).diary.readWeek(TODAY);

    expect(getAllKeys).not.toHaveBeenCalled();
  });
});

describe("diary store", () => {
  it("notifies subscribers of each save and deletion", () => {
    const { diary, diaryStore } = launchStores();
    const listener = jest.fn();
    diaryStore.subscribe(listener);

    diary.deleteMeal(diary.saveMeal(buildDraft()).id);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
