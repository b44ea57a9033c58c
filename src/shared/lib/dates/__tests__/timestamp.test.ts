import { setClock } from "@test/clock";

import { createTimestamp, getClockTime, getTimestampDay, getWallClockDate, replaceTimestampPart } from "../timestamp";

const SEOUL_TIMESTAMP = "2026-10-06T08:00:42+09:00";

describe("createTimestamp", () => {
  it.each([
    ["Asia/Seoul", "2026-10-06T07:30:00+09:00"],
    ["America/Los_Angeles", "2026-10-06T07:30:00-07:00"],
    ["Asia/Kathmandu", "2026-10-06T07:30:00+05:45"],
    ["UTC", "2026-10-06T07:30:00Z"],
  ])("keeps the UTC offset of %s", (timeZone, expected) => {
    setClock("2026-10-06T07:30", timeZone);

    expect(createTimestamp(new Date())).toBe(expected);
  });
});

describe("a timestamp from Seoul, read in Los Angeles", () => {
  beforeEach(() => setClock("2026-10-09T12:00", "America/Los_Angeles"));

  it("keeps its day", () => {
    expect(getTimestampDay(SEOUL_TIMESTAMP)).toBe("2026-10-06");
  });

  it("keeps its clock time", () => {
    expect(getClockTime(SEOUL_TIMESTAMP)).toBe("08:00");
  });

  it("converts to a local date with the same day and clock time", () => {
    expect(getWallClockDate(SEOUL_TIMESTAMP).toISOString()).toBe("2026-10-06T15:00:00.000Z");
  });

  it.each([
    ["date", "2026-10-06T15:00"],
    ["time", "2026-10-09T08:00"],
  ])("is unchanged when the same %s is picked", (part, pickedTime) => {
    expect(replaceTimestampPart(SEOUL_TIMESTAMP, part, new Date(pickedTime))).toBe(SEOUL_TIMESTAMP);
  });

  it.each([
    ["date", "2026-10-07T08:00:00-07:00"],
    ["time", "2026-10-06T09:15:00-07:00"],
  ])("takes the local offset when another %s is picked", (part, expected) => {
    expect(replaceTimestampPart(SEOUL_TIMESTAMP, part, new Date("2026-10-07T09:15"))).toBe(expected);
  });
});

describe("replaceTimestampPart around a daylight saving change", () => {
  it("keeps the clock time and takes the offset of the picked day", () => {
    const timestamp = replaceTimestampPart("2026-03-09T08:00:00-04:00", "date", new Date("2026-03-07T12:00"));

    expect(timestamp).toBe("2026-03-07T08:00:00-05:00");
  });

  it("advances a clock time that the picked day skips", () => {
    const timestamp = replaceTimestampPart("2026-03-09T02:30:00-04:00", "date", new Date("2026-03-08T12:00"));

    expect(timestamp).toBe("2026-03-08T03:30:00-04:00");
  });
});
