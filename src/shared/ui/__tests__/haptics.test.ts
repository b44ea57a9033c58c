import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

import { playSelectionHaptic, playSuccessHaptic } from "../haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

if (Platform.OS === "android") {
  describe("haptics on Android", () => {
    it.each([
      { playHaptic: playSelectionHaptic, expectedEffect: "clock-tick" },
      { playHaptic: playSuccessHaptic, expectedEffect: "confirm" },
    ])("plays the system's $expectedEffect effect", ({ playHaptic, expectedEffect }) => {
      playHaptic();

      expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedEffect);
    });
  });
}

if (Platform.OS === "ios") {
  describe("haptics on iOS", () => {
    it("plays the selection effect", () => {
      playSelectionHaptic();

      expect(selectionAsync).toHaveBeenCalledTimes(1);
    });

    it("plays the success notification", () => {
      playSuccessHaptic();

      expect(notificationAsync).toHaveBeenCalledWith("success");
    });
  });
}
