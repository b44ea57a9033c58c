import { buildDraft, readStoredMeals, readStoredRecords, seedMeal } from "@test/builders";
import { TODAY } from "@test/clock";

import { createStoreServices, launchStores, throwWriteError } from "./testContext";

const DAY_KEY = `day:${TODAY}`;
const CORRUPT_TEXTS = ["", '{"id":"a', "null", "[1]", '{"items":7}', "\u0000\ufffd"];

describe.each([DAY_KEY, "settings", "recentFoods", "trackedPhotos", "mealDraft", "schemaVersion"])(
  "a corrupt %s record",
  key => {
    function launchWithCorruptRecord(text: string) {
      const services = createStoreServices();
      const meal = seedMeal(services, { hasPhoto: true });
      services.keyValueStorage.set(key, text);
      return { ...launchStores(services), meal };
    }

    it.each(CORRUPT_TEXTS)("holding %j hides no meal or photo", text => {
      const { diary, photoStorage, meal } = launchWithCorruptRecord(text);

      expect(diary.readDay(TODAY)).toMatchObject({ meals: [meal], unreadableCount: 0 });
      expect([...photoStorage.photoUris]).toEqual([meal.photoUri]);
    });

    it.each(CORRUPT_TEXTS)("holding %j does not prevent logging a meal with a photo", async text => {
      const { diary, services, openEditor, attachNewPhoto, meal } = launchWithCorruptRecord(text);
      const draft = buildDraft({ localTime: `${TODAY}T12:00` });

      openEditor(draft, "new");
      diary.saveMeal({ ...draft, photoUri: await attachNewPhoto() });

      expect(readStoredMeals(services)).toMatchObject([{ id: draft.mealId, photoUri: expect.any(String) }, meal]);
    });
  },
);

describe("a corrupt meal record", () => {
  it.each(CORRUPT_TEXTS)("holding %j is counted and left out of the totals", text => {
    const { diary, services, storage } = launchStores();
    const meal = seedMeal(services);
    storage.set(`meal:${seedMeal(services).id}`, text);

    expect(diary.readDay(TODAY)).toMatchObject({ meals: [meal], unreadableCount: 1, totalCarbsG: meal.totalCarbsG });
  });

  it("leaves the other 99 of 100 meals readable", () => {
    const { services, storage } = launchStores();
    const [{ id }, ...otherMeals] = Array.from({ length: 100 }, () => seedMeal(services));
    storage.set(`meal:${id}`, storage.getString(`meal:${id}`).slice(0, 100));

    expect(readStoredMeals(services)).toEqual(otherMeals);
  });

  it("stays in storage when other meals of its day change", () => {
    const { diary, services, storage } = launchStores();
    const key = `meal:${seedMeal(services).id}`;
    storage.set(key, "{");

    diary.deleteMeal(diary.saveMeal(buildDraft()).id);
    launchStores(services).diary.readDay(TODAY);

    expect(storage.getString(key)).toBe("{");
  });

  it("keeps its tracked photo through clean-up", () => {
    const { services, storage, photoStorage } = launchStores();
    const meal = seedMeal(services, { hasPhoto: true });
    storage.set("trackedPhotos", JSON.stringify([meal.photoUri]));
    storage.set(`meal:${meal.id}`, "{");

    launchStores(services);

    expect([...photoStorage.photoUris]).toEqual([meal.photoUri]);
  });
});

describe("a day index entry with a corrupt id", () => {
  it("does not hide the meal", () => {
    const { diary, services, storage } = launchStores();
    const meal = seedMeal(services);
    storage.set(DAY_KEY, '["corrupt-id"]');

    expect(diary.readDay(TODAY).meals).toEqual([meal]);
  });

  it("does not hide the meal when the entry cannot be rewritten", () => {
    const { diary, services, storage } = launchStores();
    const meal = seedMeal(services);
    storage.set(DAY_KEY, '["corrupt-id"]');
    jest.spyOn(storage, "set").mockImplementation(throwWriteError);

    expect(diary.readDay(TODAY).meals).toEqual([meal]);
  });

  it("still counts an unreadable meal that it lists", () => {
    const storedValues = { [DAY_KEY]: '["corrupt-id","unreadable"]', "meal:unreadable": "{" };

    expect(launchStores(createStoreServices(storedValues)).diary.readDay(TODAY).unreadableCount).toBe(1);
  });
});

describe("a corrupt draft snapshot", () => {
  it("is not restored", () => {
    const { getDraft } = launchStores(createStoreServices({ mealDraft: "{" }));

    expect(getDraft().readSnapshot()).toBeUndefined();
  });

  it("keeps its photo through clean-up", async () => {
    const { services, storage, photoStorage, openEditor, attachNewPhoto } = launchStores();
    openEditor(buildDraft(), "new");
    const photoUri = await attachNewPhoto();
    storage.set("mealDraft", "{");

    launchStores(services);

    expect([...photoStorage.photoUris]).toEqual([photoUri]);
  });

  it("has its photo deleted once a new draft has replaced it", async () => {
    const { services, storage, photoStorage, openEditor, attachNewPhoto } = launchStores();
    openEditor(buildDraft(), "new");
    await attachNewPhoto();
    storage.set("mealDraft", "{");

    launchStores(services).openEditor(buildDraft(), "new");
    launchStores(services);

    expect([...photoStorage.photoUris]).toEqual([]);
  });
});

describe("data with a newer schema version", () => {
  it.each([
    ["saving a meal", ({ diary }) => diary.saveMeal(buildDraft())],
    ["deleting a meal", ({ diary }) => diary.deleteMeal("saved")],
    ["saving a custom food", ({ catalogStore }) => catalogStore.getState().saveCustomFood({ name: "Bun" })],
    ["deleting a custom food", ({ catalogStore }) => catalogStore.getState().deleteCustomFood("bun")],
    ["changing the language", ({ preferenceStore }) => preferenceStore.getState().setLanguage("ko")],
  ])("is not overwritten by %s", (_, changeData) => {
    const services = createStoreServices({ "customFood:bun": "{}" });
    seedMeal(services, { mealId: "saved" });
    services.keyValueStorage.set("schemaVersion", "2");
    const storedValues = readStoredRecords(services);

    expect(() => changeData(launchStores(services))).toThrow("read-only");
    expect(readStoredRecords(services)).toEqual(storedValues);
  });

  it("is not overwritten by an index rebuild or a draft snapshot", () => {
    const storedValues = { schemaVersion: "2", [DAY_KEY]: '{"ids":["a"]}', mealDraft: '{"version":2}' };
    const { diary, services, openEditor } = launchStores(createStoreServices(storedValues));

    diary.readDay(TODAY);
    openEditor(buildDraft(), "new");

    expect(readStoredRecords(services)).toEqual(storedValues);
  });

  it("keeps its tracked photos through clean-up", () => {
    const services = createStoreServices({ schemaVersion: "2", trackedPhotos: '["photos/a_b.jpg"]' });
    services.photoStorage.photoUris.add("photos/a_b.jpg");

    launchStores(services);

    expect([...services.photoStorage.photoUris]).toEqual(["photos/a_b.jpg"]);
  });
});
