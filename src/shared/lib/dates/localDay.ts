import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** A calendar day as YYYY-MM-DD, which sorts chronologically as text. */
export type LocalDay = string;

export const DAYS_PER_WEEK = 7;

export function getLocalDay(date: Date): LocalDay {
  return formatISO(date, { representation: "date" });
}

export function shiftDay(localDay: LocalDay, dayCount: number): LocalDay {
  return getLocalDay(addDays(parseISO(localDay), dayCount));
}

/** Returns the 7 days that end with `lastDay`, oldest first. */
export function listDaysOfWeek(lastDay: LocalDay): LocalDay[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDay(lastDay, index + 1 - DAYS_PER_WEEK));
}

/** Returns 0 for a day in the 7 days that end with `today`, 1 for the 7 days before them, and so on. */
export function countWeeksBack(localDay: LocalDay, today: LocalDay): number {
  return Math.max(0, Math.floor(differenceInCalendarDays(parseISO(today), parseISO(localDay)) / DAYS_PER_WEEK));
}
