import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync, PermissionStatus } from "expo-image-picker";

import type { LibraryResult } from "../types";

let isPickerOpen = false;

/** The system picker returns one photo without access to the whole library, so no permission is requested. */
export async function pickLibraryPhoto(): Promise<LibraryResult> {
  // On iOS a second launch, as from a double tap, releases the first picker's delegate and leaves it unresponsive.
  if (isPickerOpen) return { status: "cancelled" };

  isPickerOpen = true;
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
    return assets?.[0] ? { status: "picked", uri: assets[0].uri } : { status: "cancelled" };
  } catch (error) {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return { status: "denied" };
    throw error;
  } finally {
    isPickerOpen = false;
  }
}
