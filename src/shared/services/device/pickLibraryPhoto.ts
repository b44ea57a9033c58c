import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync, PermissionStatus } from "expo-image-picker";

import type { LibraryResult } from "../types";

/** The system picker hands over one photo without access to the whole library, so nothing is requested up front. */
export async function pickLibraryPhoto(): Promise<LibraryResult> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
    return assets?.[0] ? { status: "picked", uri: assets[0].uri } : { status: "cancelled" };
  } catch (error) {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return { status: "denied" };
    throw error;
  }
}
