import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

/** On Android, expo-haptics imitates the iOS effects with the vibrator, so the system's own effect is used there. */
function playHaptic(androidEffect: AndroidHaptics, playIosEffect: () => Promise<void>): void {
  const playback = Platform.OS === "android" ? performAndroidHapticsAsync(androidEffect) : playIosEffect();
  // An unsupported effect rejects, such as `Confirm` before Android 11.
  playback.catch(() => undefined);
}

export function playSelectionHaptic(): void {
  playHaptic(AndroidHaptics.Clock_Tick, selectionAsync);
}

export function playSuccessHaptic(): void {
  playHaptic(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success));
}
