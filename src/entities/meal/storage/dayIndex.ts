import { z } from "zod";

import type { LocalDay } from "@/shared/lib/dates";
import { type RecordStore, runBestEffort } from "@/shared/lib/storage";

import { getMealKey, MEAL_KEY_PREFIX, readMealRecord } from "./mealRecords";

const DAY_KEY_PREFIX = "day:";

const mealIdsSchema = z.array(z.string());

/** Maps each day to its meal ids. It may list ids that no longer belong to the day, but never omits one that does. */
interface DayIndex {
  /** Newest first. */
  listDays: () => LocalDay[];
  readMealIds: (localDay: LocalDay) => string[];
  /** Rewrites the entry from the meal records, keeping the unreadable ones of `listedIds`. Visits every record. */
  rebuildMealIds: (localDay: LocalDay, listedIds: string[]) => string[];
  addMealId: (localDay: LocalDay, mealId: string) => void;
  removeMealId: (localDay: LocalDay, mealId: string) => void;
}

export function createDayIndex(records: RecordStore): DayIndex {
  function writeMealIds(localDay: LocalDay, mealIds: string[]): void {
    if (mealIds.length > 0) records.write(DAY_KEY_PREFIX + localDay, mealIds);
    else records.remove(DAY_KEY_PREFIX + localDay);
  }

  function rebuildMealIds(localDay: LocalDay, listedIds: string[]): string[] {
    // Searching the text is far faster than parsing every meal, and also finds truncated records.
    const dayField = `"localDay":"${localDay}"`;
    const foundIds = records
      .listIds(MEAL_KEY_PREFIX)
      .filter(id => records.readText(getMealKey(id))?.includes(dayField));
    const unreadableIds = listedIds.filter(id => readMealRecord(records, id).status === "unreadable");
    const mealIds = [...new Set([...foundIds, ...unreadableIds])];
    runBestEffort(() => writeMealIds(localDay, mealIds));
    return mealIds;
  }

  function readMealIds(localDay: LocalDay): string[] {
    const { status, value } = records.read(DAY_KEY_PREFIX + localDay, mealIdsSchema);
    return status === "unreadable" ? rebuildMealIds(localDay, []) : (value ?? []);
  }

  return {
    listDays: () => records.listIds(DAY_KEY_PREFIX).sort().reverse(),
    readMealIds,
    rebuildMealIds,
    addMealId(localDay, mealId) {
      const mealIds = readMealIds(localDay);
      if (!mealIds.includes(mealId)) writeMealIds(localDay, [...mealIds, mealId]);
    },
    removeMealId(localDay, mealId) {
      const remainingIds = readMealIds(localDay).filter(id => id !== mealId);
      writeMealIds(localDay, remainingIds);
    },
  };
}
