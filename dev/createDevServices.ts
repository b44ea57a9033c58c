import { Platform } from "react-native";

import type { Services } from "@/shared/services";
import { createDeviceServices } from "@/shared/services/device";
import { createDevicePhotoStorage } from "@/shared/services/device/devicePhotoStorage";
import { createMmkvStorage } from "@/shared/services/device/mmkvStorage";

import { placeholderAdBanner } from "./adBanners";
import { createBrowserStandIns } from "./browser/createBrowserStandIns";
import { emulateFontScale } from "./browser/emulateFontScale";
import { isDiaryName, seedDiary } from "./sample-diary/seedDiary";
import { SCENARIOS } from "./scenarios";

/** Reads the comma-separated names in `?scenario=` in a browser, or else in EXPO_PUBLIC_SCENARIO. */
function listScenarioNames(): string[] {
  const queryParameter = Platform.OS === "web" ? new URLSearchParams(location.search).get("scenario") : null;
  return (queryParameter ?? process.env.EXPO_PUBLIC_SCENARIO ?? "").split(",");
}

export async function createDevServices(): Promise<Services> {
  const scenarioNames = listScenarioNames();
  const diaryName = scenarioNames.find(isDiaryName);
  if (Platform.OS === "web" && scenarioNames.includes("large-text")) emulateFontScale(2);

  const services: Services = {
    ...createDeviceServices(),
    adBanner: placeholderAdBanner,
    // Each sample diary has its own storage, so it never touches a real one.
    ...(diaryName && {
      keyValueStorage: createMmkvStorage(diaryName),
      photoStorage: createDevicePhotoStorage(diaryName),
    }),
    ...(Platform.OS === "web" && (await createBrowserStandIns(diaryName ?? "evenbowl"))),
  };
  if (diaryName) await seedDiary(services, diaryName);

  return scenarioNames.reduce((current, name) => ({ ...current, ...SCENARIOS[name]?.(current) }), services);
}
