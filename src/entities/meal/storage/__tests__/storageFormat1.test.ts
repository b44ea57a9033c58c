import { readStoredMeals, readStoredRecords } from "@test/builders";

import { createEditDraft } from "../../model/mealDraft";
// Phones hold data in this format, so the fixture never changes. A new format gets a migration and its own fixture.
import fixture from "./storageFormat1.json";
import { createStoreServices, launchStores } from "./testContext";

const { records, photoUris } = fixture;
const STORED_VALUES = Object.fromEntries(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));

function openFixture() {
  const services = createStoreServices(STORED_VALUES);
  for (const photoUri of photoUris) services.photoStorage.photoUris.add(photoUri);
  return launchStores(services);
}

/** Returns the fixture's records under `keyPrefix`, newest first. */
function listRecords(keyPrefix: string) {
  return Object.keys(records)
    .filter(key => key.startsWith(keyPrefix))
    .map(key => records[key])
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

describe("storage format 1", () => {
  it("opens every field of every meal", () => {
    expect(readStoredMeals(openFixture().services)).toEqual(listRecords("meal:"));
  });

  it("opens every day with its totals", () => {
    const { diary } = openFixture();

    expect(diary.listDays().map(diary.readDay)).toMatchObject([
      { localDay: "2026-10-09", totalCarbsG: 12.5, totalKcal: 140, glycemicLoad: 6.9, unreadableCount: 0 },
      { localDay: "2026-10-08", totalCarbsG: 30, totalKcal: 157.5, glycemicLoad: 16.5, unreadableCount: 0 },
      { localDay: "2026-10-06", totalCarbsG: 57.2, totalKcal: 351.5, glycemicLoad: 41.5, unreadableCount: 0 },
    ]);
  });

  it("opens every field of every custom food", () => {
    const catalog = openFixture().catalogStore.getState();

    expect(catalog.listCustomFoods()).toEqual({ customFoods: listRecords("customFood:"), unreadableCount: 0 });
  });

  it.each([
    ["settings", ({ preferenceStore }) => preferenceStore.getState().settings],
    ["recentFoods", ({ diary }) => diary.readRecentItems()],
    ["mealDraft", ({ getDraft }) => getDraft().readSnapshot()],
  ])("opens every field of %s", (key, readRecord) => {
    expect(readRecord(openFixture())).toEqual(records[key]);
  });

  it("keeps the photos of the meal and the draft", () => {
    expect([...openFixture().photoStorage.photoUris]).toEqual(photoUris);
  });

  it("cleans up a tracked photo once its draft is gone", () => {
    const { services, storage, photoStorage } = openFixture();
    storage.remove("mealDraft");

    launchStores(services);

    expect([...photoStorage.photoUris]).toEqual(photoUris.filter(uri => uri !== records.mealDraft.photoUri));
  });

  it("is unchanged by opening it", () => {
    const { services } = openFixture();

    readStoredMeals(services);

    expect(readStoredRecords(services)).toEqual(STORED_VALUES);
  });

  it.each(listRecords("meal:"))("is the format in which its $mealType is saved again", meal => {
    const { diary, storage } = openFixture();
    jest.setSystemTime(new Date(meal.updatedAt));

    diary.saveMeal(createEditDraft(diary.findMeal(meal.id)));

    expect(storage.getString(`meal:${meal.id}`)).toBe(STORED_VALUES[`meal:${meal.id}`]);
  });
});
