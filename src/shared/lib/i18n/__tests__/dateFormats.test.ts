import { createInstance } from "i18next";

import { TODAY } from "@test/clock";

import { createDateFormats } from "../dateFormats";
import en from "../locales/en.json";

it.each([
  ["2026-10-04", "2026-10-10", "Oct 4 – Oct 10"],
  ["2025-12-28", "2026-01-03", "Dec 28 – Jan 3"],
  ["2025-12-21", "2025-12-27", "Dec 21 – Dec 27, 2025"],
])("formats the range from %s to %s as %j", async (firstDay, lastDay, expectedText) => {
  const t = await createInstance().init({ lng: "en", resources: { en: { translation: en } } });
  const { formatDayRange } = createDateFormats({ language: "en", uses24HourClock: false, today: TODAY, t });

  expect(formatDayRange(firstDay, lastDay).replace(/\s/g, " ")).toBe(expectedText);
});
