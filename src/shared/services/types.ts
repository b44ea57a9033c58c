import type { ComponentType, ReactElement, Ref } from "react";

export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  /** Throws when the write fails. */
  set: (key: string, value: string) => void;
  /** Throws when the write fails. Does nothing when `key` is missing. */
  remove: (key: string) => void;
  getAllKeys: () => string[];
  /** Removes every key and leaves no readable data on disk. */
  erase: () => void;
}

/** The directory of meal photos, relative to the document directory. */
export const PHOTO_DIRECTORY = "photos";

/** Each `photoUri` is relative to the document directory, whose absolute path can change between launches. */
export interface PhotoStorage {
  /** Stores a resized JPEG copy of the image `sourceUri` as `photoUri`. */
  importPhoto: (sourceUri: string, photoUri: string) => Promise<void>;
  /** Returns a URI that an image view can load, or null when the file is missing. */
  resolveUri: (photoUri: string) => string | null;
  /** Does nothing when the file is missing. */
  deletePhoto: (photoUri: string) => void;
  deleteAllPhotos: () => void;
  deleteTemporaryFile: (uri: string) => void;
  /** Deletes whatever the camera, the library picker and the resizer left in the cache. */
  deleteAllTemporaryFiles: () => void;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onUnavailable: () => void;
}

export interface CameraService {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<boolean>;
  Preview: ComponentType<CameraPreviewProps>;
}

export type LibraryResult = { status: "picked"; uri: string } | { status: "cancelled" | "denied" };

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  initialDate: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

export interface AdBanner {
  /** Returns null when there is no ad to show. */
  render: () => ReactElement | null;
}

/** What a phone supplies, and a test or the browser preview replaces. */
export interface Services {
  keyValueStorage: KeyValueStorage;
  photoStorage: PhotoStorage;
  camera: CameraService;
  pickLibraryPhoto: () => Promise<LibraryResult>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openSystemSettings: () => Promise<void>;
  createId: () => string;
  loadFoodTable: () => unknown;
  adBanner: AdBanner;
}
