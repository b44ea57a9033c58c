import { randomUUID } from "node:crypto";

import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";

import { loadFoodTable } from "@/shared/services/device/loadFoodTable";

import { emptyAdBanner } from "../../dev/adBanners";
import { createMemoryPhotoStorage } from "./memoryPhotoStorage";
import { createMemoryStorage } from "./memoryStorage";

/** Tests fire its `confirm` and `cancel` events. */
function FakeDateTimePicker(props) {
  return <View aria-label="System picker" {...props} />;
}

function createFakeCamera(photoStorage) {
  function Preview({ ref, onReady }) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => photoStorage.createTemporaryFile() }));
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    return null;
  }
  return { hasPermission: jest.fn(async () => true), requestPermission: jest.fn(async () => true), Preview };
}

export function createFakeServices(overrides = {}) {
  const photoStorage = createMemoryPhotoStorage();
  return {
    keyValueStorage: createMemoryStorage(),
    photoStorage,
    camera: createFakeCamera(photoStorage),
    pickLibraryPhoto: jest.fn(async () => ({ status: "picked", uri: photoStorage.createTemporaryFile() })),
    DateTimePicker: FakeDateTimePicker,
    openSystemSettings: jest.fn(async () => undefined),
    createId: randomUUID,
    loadFoodTable,
    adBanner: emptyAdBanner,
    ...overrides,
  };
}
