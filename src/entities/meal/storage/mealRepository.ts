import { listDaysOfWeek, type LocalDay } from "@/shared/lib/dates";
import { type RecordResult, type RecordStore, runBestEffort } from "@/shared/lib/storage";

import type { ItemValues, Meal, MealDraft } from "../model/meal";
import { buildMeal } from "../model/mealDraft";
import { calculateDayTotals, type DiaryDay } from "../model/totals";
import { createDayIndex } from "./dayIndex";
import { removeStaleSnapshot } from "./draftSnapshot";
import { getMealKey, readMealRecord } from "./mealRecords";
import type { PhotoTracker } from "./photoTracker";
import { addRecentItems, readRecentItems } from "./recentItems";

export interface MealRepository {
  findMeal: (mealId: string) => Meal | undefined;
  readDay: (localDay: LocalDay) => DiaryDay;
  /** Returns the 7 days that end with `lastDay`, oldest first. */
  readWeek: (lastDay: LocalDay) => DiaryDay[];
  /** Returns the days that have meals, newest first, without reading a meal. */
  listDays: () => LocalDay[];
  readRecentItems: () => ItemValues[];
  /** Throws, leaving the diary unchanged, when `draft` is invalid or cannot be written. */
  saveMeal: (draft: MealDraft) => Meal;
  /** Throws, leaving the diary unchanged, when the record cannot be removed. */
  deleteMeal: (mealId: string) => void;
}

function compareNewestFirst(first: Meal, second: Meal): number {
  return (
    Date.parse(second.eatenAt) - Date.parse(first.eatenAt) || Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** The write or removal of the meal record is the commit point: a crash before or after it loses nothing. */
export function createMealRepository(records: RecordStore, photoTracker: PhotoTracker): MealRepository {
  const dayIndex = createDayIndex(records);

  function findMeal(mealId: string): Meal | undefined {
    return readMealRecord(records, mealId).value;
  }

  function readDayRecords(localDay: LocalDay): RecordResult<Meal>[] {
    const mealIds = dayIndex.readMealIds(localDay);
    const results = mealIds.map(mealId => readMealRecord(records, mealId));
    if (results.every(({ status }) => status !== "missing")) return results;
    // An id without a record was either left by a crash or is corrupt, in which case it hides a meal.
    return dayIndex.rebuildMealIds(localDay, mealIds).map(mealId => readMealRecord(records, mealId));
  }

  function readDay(localDay: LocalDay): DiaryDay {
    const results = readDayRecords(localDay);
    const meals = results
      .flatMap(({ value }) => (value?.localDay === localDay ? [value] : []))
      .sort(compareNewestFirst);
    const unreadableCount = results.filter(({ status }) => status === "unreadable").length;
    return { localDay, meals, unreadableCount, ...calculateDayTotals(meals) };
  }

  function saveMeal(draft: MealDraft): Meal {
    const previousMeal = findMeal(draft.mealId);
    const meal = buildMeal(draft, previousMeal);
    const replacedPhotoUri = previousMeal?.photoUri === meal.photoUri ? null : previousMeal?.photoUri;

    if (replacedPhotoUri) photoTracker.trackPhoto(replacedPhotoUri);
    dayIndex.addMealId(meal.localDay, meal.id);
    records.write(getMealKey(meal.id), meal);

    if (previousMeal && previousMeal.localDay !== meal.localDay) {
      runBestEffort(() => dayIndex.removeMealId(previousMeal.localDay, meal.id));
    }
    if (replacedPhotoUri) photoTracker.releasePhoto(replacedPhotoUri);
    const newItems = meal.items.filter(item => !previousMeal?.items.some(({ id }) => id === item.id));
    runBestEffort(() => addRecentItems(records, newItems));
    return meal;
  }

  function deleteMeal(mealId: string): void {
    const meal = findMeal(mealId);
    if (!meal) return;

    if (meal.photoUri) photoTracker.trackPhoto(meal.photoUri);
    removeStaleSnapshot(records, mealId);
    records.remove(getMealKey(mealId));

    runBestEffort(() => dayIndex.removeMealId(meal.localDay, mealId));
    if (meal.photoUri) photoTracker.releasePhoto(meal.photoUri);
  }

  return {
    findMeal,
    readDay,
    readWeek: lastDay => listDaysOfWeek(lastDay).map(readDay),
    listDays: dayIndex.listDays,
    readRecentItems: () => readRecentItems(records),
    saveMeal,
    deleteMeal,
  };
}
