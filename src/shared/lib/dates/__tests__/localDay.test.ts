import * as fc from "fast-check";

import { setClock } from "@test/clock";

import { countWeeksBack, getLocalDay, listDaysOfWeek, shiftDay } from "../localDay";

fc.configureGlobal({ seed: 1, numRuns: 200 });

describe("getLocalDay", () => {
  it.each([
    ["2026-10-06T07:30", "Asia/Seoul", "2026-10-06"],
    ["2026-10-05T19:00", "America/Los_Angeles", "2026-10-05"],
    ["2026-12-31T23:59", "America/New_York", "2026-12-31"],
    ["2027-01-01T00:00", "Pacific/Kiritimati", "2027-01-01"],
  ])("puts %s in %s on %s", (localTime, timeZone, expected) => {
    setClock(localTime, timeZone);

    expect(getLocalDay(new Date())).toBe(expected);
  });
});

describe("listDaysOfWeek", () => {
  it.each([
    ["2026-03-09T00:30", "America/New_York", ["03-03", "03-04", "03-05", "03-06", "03-07", "03-08", "03-09"]],
    ["2026-11-01T23:30", "America/New_York", ["10-26", "10-27", "10-28", "10-29", "10-30", "10-31", "11-01"]],
    // Santiago has no 00:00 on 6 September.
    ["2026-09-06T12:00", "America/Santiago", ["08-31", "09-01", "09-02", "09-03", "09-04", "09-05", "09-06"]],
  ])("lists 7 days across the daylight saving change before %s in %s", (localTime, timeZone, monthDays) => {
    setClock(localTime, timeZone);

    expect(listDaysOfWeek(getLocalDay(new Date()))).toEqual(monthDays.map(monthDay => `2026-${monthDay}`));
  });
});

describe("shiftDay", () => {
  const getUtcDay = (dayOfYear: number) => new Date(Date.UTC(2024, 0, dayOfYear)).toISOString().slice(0, 10);

  it.each(["America/New_York", "America/Santiago", "Asia/Seoul", "Australia/Lord_Howe"])(
    "agrees with UTC calendar arithmetic in %s",
    timeZone => {
      setClock("2026-10-10T12:00", timeZone);

      fc.assert(
        fc.property(fc.nat(1500), fc.integer({ min: -400, max: 400 }), (dayOfYear, dayCount) => {
          expect(shiftDay(getUtcDay(dayOfYear), dayCount)).toBe(getUtcDay(dayOfYear + dayCount));
        }),
      );
    },
  );
});

describe("countWeeksBack", () => {
  it.each([
    ["2026-03-10", 0],
    ["2026-03-09", 0],
    ["2026-03-03", 0],
    ["2026-03-02", 1],
    ["2026-02-24", 1],
    ["2026-02-23", 2],
  ])("counts %s as %d weeks before 2026-03-09", (localDay, expected) => {
    expect(countWeeksBack(localDay, "2026-03-09")).toBe(expected);
  });
});
