import { useEffect } from "react";

import type { CameraPreviewProps, Services } from "@/shared/services";

import { emptyAdBanner } from "./adBanners";

function throwSimulatedError(): never {
  throw new Error("Simulated failure");
}

function UnavailablePreview({ onUnavailable }: CameraPreviewProps): null {
  useEffect(() => onUnavailable(), [onUnavailable]);
  return null;
}

/** Service replacements that put the app into states that are otherwise hard to reach. None alters stored data. */
export const SCENARIOS: Record<string, (services: Services) => Partial<Services>> = {
  "no-ad": () => ({ adBanner: emptyAdBanner }),
  "ad-throws": () => ({ adBanner: { render: throwSimulatedError } }),
  "unreadable-table": () => ({ loadFoodTable: throwSimulatedError }),
  "library-denied": () => ({ pickLibraryPhoto: async () => ({ status: "denied" }) }),
  "camera-denied": ({ camera }) => ({
    camera: { ...camera, requestPermission: async () => false, hasPermission: async () => false },
  }),
  "camera-revoked": ({ camera }) => ({
    camera: { ...camera, requestPermission: async () => true, hasPermission: async () => false },
  }),
  "camera-starting": ({ camera }) => ({ camera: { ...camera, Preview: () => null } }),
  "camera-unavailable": ({ camera }) => ({ camera: { ...camera, Preview: UnavailablePreview } }),
  "photo-pending": ({ photoStorage }) => ({
    photoStorage: { ...photoStorage, importPhoto: () => new Promise(() => undefined) },
  }),
  "photo-fails": ({ photoStorage }) => ({ photoStorage: { ...photoStorage, importPhoto: throwSimulatedError } }),
  "photo-missing": ({ photoStorage }) => ({ photoStorage: { ...photoStorage, resolveUri: () => null } }),
  "storage-full": ({ keyValueStorage }) => ({ keyValueStorage: { ...keyValueStorage, set: throwSimulatedError } }),
  "newer-data": ({ keyValueStorage }) => ({
    keyValueStorage: {
      ...keyValueStorage,
      getString: key => (key === "schemaVersion" ? "999" : keyValueStorage.getString(key)),
    },
  }),
  // The Log Meal screen calls `createId` while it renders.
  "editor-crashes": () => ({ createId: throwSimulatedError }),
};
