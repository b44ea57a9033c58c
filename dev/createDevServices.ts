import { Platform } from "react-native";

import type { Services } from "@/shared/services";
import { createDeviceServices } from "@/shared/services/device";
import { createDevicePhotoStorage } from "@/shared/services/device/devicePhotoStorage";
import { createMmkvStorage } from "@/shared/services/device/mmkvStorage";

import { placeholderAdBanner } from "./adBanners";
import { createBrowserStandIns } from "./browser/createBrowserStandIns";
import { writeSampleDiary } from "./sample-diary/writeSampleDiary";
import { SCENARIOS } from "./scenarios";

const DEMO = "demo";

/** Reads the comma-separated names in `?scenario=` in a browser, or else in EXPO_PUBLIC_SCENARIO. */
function listScenarioNames(): string[] {
  const fromAddress = Platform.OS === "web" ? new URLSearchParams(location.search).get("scenario") : null;
  return (fromAddress ?? process.env.EXPO_PUBLIC_SCENARIO ?? "").split(",");
}

export async function createDevServices(): Promise<Services> {
  const scenarioNames = listScenarioNames();
  const isDemo = scenarioNames.includes(DEMO);

  const services: Services = {
    ...createDeviceServices(),
    adBanner: placeholderAdBanner,
    // The sample diary has its own storage, so it never touches a real one.
    ...(isDemo && { keyValueStorage: createMmkvStorage(DEMO), photoStorage: createDevicePhotoStorage(DEMO) }),
    ...(Platform.OS === "web" && (await createBrowserStandIns(isDemo ? DEMO : "evenbowl"))),
  };
  if (isDemo) await writeSampleDiary(services);

  return scenarioNames.reduce((current, name) => ({ ...current, ...SCENARIOS[name]?.(current) }), services);
}
