import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";

import type { Services } from "../types";
import { deviceCamera } from "./deviceCamera";
import { DeviceDateTimePicker } from "./DeviceDateTimePicker";
import { createDevicePhotoStorage } from "./devicePhotoStorage";
import { loadFoodTable } from "./loadFoodTable";
import { createMmkvStorage } from "./mmkvStorage";
import { pickLibraryPhoto } from "./pickLibraryPhoto";

export function createDeviceServices(): Services {
  return {
    keyValueStorage: createMmkvStorage("evenbowl"),
    photoStorage: createDevicePhotoStorage(),
    camera: deviceCamera,
    pickLibraryPhoto,
    DateTimePicker: DeviceDateTimePicker,
    openSystemSettings: openSettings,
    createId: randomUUID,
    loadFoodTable,
    // The release has no ad vendor; docs/releasing.md describes how to add one.
    adBanner: { render: () => null },
  };
}
