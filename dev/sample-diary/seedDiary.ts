import { getLocales } from "expo-localization";

import { createStores } from "@/app/stores";
import type { Language } from "@/shared/lib/i18n";
import type { Services } from "@/shared/services";

import { writeSampleDiary } from "./writeSampleDiary";
import { writeWorstCaseDiary } from "./writeWorstCaseDiary";

/** Returns `count` offsets that are `step` days apart. They end with 0, so that today's foods are the most recent. */
function listDayOffsets(count: number, step: number): number[] {
  return Array.from({ length: count }, (_, index) => index * step).reverse();
}

const DIARY_WRITERS = {
  demo: (services, language) => writeSampleDiary(services, language, listDayOffsets(26, 1)),
  // No meals today, and none in the week before this one.
  sparse: (services, language) => writeSampleDiary(services, language, [16, 15, 3, 2, 1]),
  years: (services, language) => writeSampleDiary(services, language, listDayOffsets(160, 7)),
  "worst-case": writeWorstCaseDiary,
} satisfies Record<string, (services: Services, language: Language) => Promise<void>>;

type DiaryName = keyof typeof DIARY_WRITERS;

export function isDiaryName(name: string): name is DiaryName {
  return Object.hasOwn(DIARY_WRITERS, name);
}

/** Writes the sample diary `name` and accepts the disclaimer, unless that diary's own storage already holds it. */
export async function seedDiary(services: Services, name: DiaryName): Promise<void> {
  const { diaryStore, preferenceStore } = createStores(services);
  // The disclaimer is accepted last, so meals without it come from a write that a reload interrupted.
  const isComplete = preferenceStore.getState().settings.disclaimerAcceptedAt !== null;
  if (isComplete && diaryStore.getState().listDays().length > 0) return;

  services.keyValueStorage.erase();
  await DIARY_WRITERS[name](services, getLocales()[0].languageCode === "ko" ? "ko" : "en");
  preferenceStore.getState().acceptDisclaimer();
}
