import { createRecordStore } from "@/shared/lib/storage";
import { createMemoryStorage } from "@test/fakes/memoryStorage";

import { createDayIndex } from "../dayIndex";

const DAY = "2026-10-09";

function openDayIndex(storage = createMemoryStorage()) {
  return createDayIndex(createRecordStore(storage));
}

describe("day index", () => {
  it("lists each id once", () => {
    const dayIndex = openDayIndex();

    for (const mealId of ["a", "b", "a"]) dayIndex.addMealId(DAY, mealId);

    expect(dayIndex.readMealIds(DAY)).toEqual(["a", "b"]);
  });

  it("lists the newest day first", () => {
    const dayIndex = openDayIndex();

    for (const localDay of ["2026-01-02", "2026-10-01", "2025-12-31"]) dayIndex.addMealId(localDay, "a");

    expect(dayIndex.listDays()).toEqual(["2026-10-01", "2026-01-02", "2025-12-31"]);
  });

  it("removes a day with its last id", () => {
    const dayIndex = openDayIndex();
    dayIndex.addMealId(DAY, "a");

    dayIndex.removeMealId(DAY, "a");

    expect(dayIndex.listDays()).toEqual([]);
  });
});

describe("an unparsable day index entry", () => {
  const createCorruptStorage = () =>
    createMemoryStorage({
      [`day:${DAY}`]: '["same',
      "meal:sameDay": JSON.stringify({ localDay: DAY }),
      "meal:truncated": `{"localDay":"${DAY}","eat`,
      "meal:otherDay": JSON.stringify({ localDay: "2026-10-08", note: `"localDay":"${DAY}"` }),
    });

  it("is rebuilt from the records of its day", () => {
    expect(openDayIndex(createCorruptStorage()).readMealIds(DAY)).toEqual(["sameDay", "truncated"]);
  });

  it("is replaced in storage", () => {
    const storage = createCorruptStorage();

    openDayIndex(storage).readMealIds(DAY);

    expect(storage.getString(`day:${DAY}`)).toBe('["sameDay","truncated"]');
  });

  it("keeps its meals when an id is added", () => {
    const dayIndex = openDayIndex(createCorruptStorage());

    dayIndex.addMealId(DAY, "added");

    expect(dayIndex.readMealIds(DAY)).toEqual(["sameDay", "truncated", "added"]);
  });
});
