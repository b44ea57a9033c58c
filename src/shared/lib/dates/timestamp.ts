import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

import type { LocalDay } from "./localDay";

/** An ISO 8601 date and time with the UTC offset at which it was taken, such as 2026-10-06T07:30:00+09:00. */
export type Timestamp = string;

export function createTimestamp(date: Date): Timestamp {
  return formatISO(date);
}

export function getTimestampDay(timestamp: Timestamp): LocalDay {
  return timestamp.slice(0, 10);
}

/** Returns the wall-clock time as HH:mm, whatever the device's time zone is now. */
export function getClockTime(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

/** Returns the date that shows the wall-clock day and time of `timestamp` in the device's time zone. */
export function getWallClockDate(timestamp: Timestamp): Date {
  return parseISO(`${getTimestampDay(timestamp)}T${getClockTime(timestamp)}`);
}

/** Takes the day or the time from `pickedDate`. A changed timestamp gets the device's offset; an unchanged one keeps its own. */
export function replaceTimestampPart(timestamp: Timestamp, part: "date" | "time", pickedDate: Date): Timestamp {
  const pickedTimestamp = createTimestamp(pickedDate);
  const localDay = getTimestampDay(part === "date" ? pickedTimestamp : timestamp);
  const clockTime = getClockTime(part === "time" ? pickedTimestamp : timestamp);
  const isUnchanged = localDay === getTimestampDay(timestamp) && clockTime === getClockTime(timestamp);
  return isUnchanged ? timestamp : createTimestamp(parseISO(`${localDay}T${clockTime}`));
}
