import { randomUUID } from "node:crypto";

import { createStores } from "@/app/stores";
import { buildSearchKeys } from "@/entities/food/search";
import { createDatabaseItem, createManualItem } from "@/entities/meal/model/itemValues";
import { createPhotoUri } from "@/entities/meal/storage/photoTracker";
import { createTimestamp, shiftDay } from "@/shared/lib/dates";

import { TODAY } from "./clock";

/** A food with round values, for tests of the arithmetic. */
export const RICE_FIXTURE = {
  id: "rice-white-cooked",
  nameEn: "Cooked white rice",
  nameKo: "쌀밥",
  carbsPer100g: 28,
  kcalPer100g: 130,
  gi: 73,
  giBasis: "same",
  portions: [{ label: "bowl", grams: 200 }],
  sourceRef: "fndds:fixture",
  aliases: [],
  commonnessUs: 5,
  commonnessKr: 5,
  reportCount: 0,
  searchKeys: buildSearchKeys(["Cooked white rice", "쌀밥"], []),
};

export function buildItem(values = {}) {
  return createManualItem({ name: "Toast", carbsG: 20, kcal: 100, gi: 50, ...values });
}

export function buildRiceItem(grams = 150) {
  return createDatabaseItem(RICE_FIXTURE, { grams });
}

/** `localTime` is in the clock's current time zone. */
export function buildDraft({
  localTime = `${TODAY}T08:00`,
  items = [buildItem()],
  mealId = randomUUID(),
  ...fields
} = {}) {
  return {
    mealId,
    mealType: null,
    eatenAt: createTimestamp(new Date(localTime)),
    note: "",
    photoUri: null,
    items: items.map(item => ({ ...item, id: randomUUID(), mealId })),
    ...fields,
  };
}

/** Stores a meal as an earlier launch of the app would have. Takes the options of `buildDraft`. */
export function seedMeal(services, { hasPhoto = false, ...draftOptions } = {}) {
  const draft = buildDraft(draftOptions);
  if (hasPhoto) {
    draft.photoUri = createPhotoUri(draft.mealId, randomUUID());
    services.photoStorage.photoUris.add(draft.photoUri);
  }
  return createStores(services).diaryStore.getState().saveMeal(draft);
}

/** Stores one meal on each of the `dayCount` days that end today, and returns them newest first. */
export function seedDailyMeals(services, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    seedMeal(services, { localTime: `${shiftDay(TODAY, -index)}T08:00` }),
  );
}

/** Stores an unfinished meal, which the next Log meal restores. Takes the options of `buildDraft`. */
export function seedDraft(services, draftOptions = {}) {
  services.keyValueStorage.set("mealDraft", JSON.stringify(buildDraft(draftOptions)));
}

export function seedCustomFood(services, values = {}) {
  const catalog = createStores(services).catalogStore.getState();
  return catalog.saveCustomFood({ name: "Granola", carbsG: 30, kcal: 200, gi: 50, ...values });
}

/** Returns the stored text of every key. */
export function readStoredRecords({ keyValueStorage }) {
  return Object.fromEntries(keyValueStorage.getAllKeys().map(key => [key, keyValueStorage.getString(key)]));
}

/** Returns every readable meal in storage, newest first. */
export function readStoredMeals(services) {
  const diary = createStores(services).diaryStore.getState();
  return diary.listDays().flatMap(localDay => diary.readDay(localDay).meals);
}
