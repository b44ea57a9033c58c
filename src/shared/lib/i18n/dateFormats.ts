import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";

import { getClockTime, type LocalDay, shiftDay, type Timestamp } from "../dates";
import type { Language } from "./language";

export interface DateFormats {
  /** "12:30 PM", as on the clock where the timestamp was taken. */
  formatClockTime: (timestamp: Timestamp) => string;
  /** "Sat" */
  formatWeekday: (localDay: LocalDay) => string;
  /** "Jan 3 – Jan 9". A year other than the current one is given once. */
  formatDayRange: (firstDay: LocalDay, lastDay: LocalDay) => string;
  /** "Sat, Jan 9", with the year when it is not the current one. */
  formatFullDay: (localDay: LocalDay) => string;
  /** "Today", "Yesterday" or the full day. */
  formatRelativeDay: (localDay: LocalDay) => string;
}

interface DateFormatOptions {
  language: Language;
  uses24HourClock: boolean;
  today: LocalDay;
  t: TFunction;
}

const DATE_LOCALES = { en: enUS, ko };

/** A day without a daylight saving change, on which every clock time exists. */
const REFERENCE_DAY = "2001-01-15";

export function createDateFormats({ language, uses24HourClock, today, t }: DateFormatOptions): DateFormats {
  const formatIsoText = (text: string, pattern: string): string =>
    format(parseISO(text), pattern, { locale: DATE_LOCALES[language] });
  const isCurrentYear = (localDay: LocalDay): boolean => localDay.slice(0, 4) === today.slice(0, 4);
  const formatFullDay = (localDay: LocalDay): string =>
    formatIsoText(localDay, t(isCurrentYear(localDay) ? "datePattern.fullDay" : "datePattern.fullDayWithYear"));

  return {
    formatClockTime: timestamp =>
      formatIsoText(`${REFERENCE_DAY}T${getClockTime(timestamp)}`, uses24HourClock ? "HH:mm" : t("datePattern.time")),
    formatWeekday: localDay => formatIsoText(localDay, "EEE"),
    formatDayRange(firstDay, lastDay) {
      const range = [firstDay, lastDay]
        .map(localDay => formatIsoText(localDay, t("datePattern.monthDay")))
        .join("\u00A0– ");
      return isCurrentYear(lastDay) ? range : t("dateTime.rangeWithYear", { range, year: lastDay.slice(0, 4) });
    },
    formatFullDay,
    formatRelativeDay(localDay) {
      if (localDay === today) return t("common.today");
      return localDay === shiftDay(today, -1) ? t("common.yesterday") : formatFullDay(localDay);
    },
  };
}
