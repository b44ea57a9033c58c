import { useCalendars, useLocales } from "expo-localization";
import failOnConsole from "jest-fail-on-console";

import { resetClock } from "./clock";

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock("expo-localization", () => ({ useLocales: jest.fn(), useCalendars: jest.fn() }));

// expo-router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));

// Jest has no layout engine. These sizes give FlashList a phone-sized viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

failOnConsole();
beforeEach(() => {
  resetClock();
  jest.mocked(useLocales).mockReturnValue([{ languageCode: "en" }]);
  jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock: false }]);
});
