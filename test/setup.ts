import { useCalendars, useLocales } from "expo-localization";
import failOnConsole from "jest-fail-on-console";

import { resetClock } from "./clock";

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock("expo-localization", () => ({ useLocales: jest.fn(), useCalendars: jest.fn() }));

// A build embeds the app config, with the options of expo-router's plugin under `extra.router`.
jest.mock("expo-constants", () => {
  const constantsModule = jest.requireActual("expo-constants");
  const appConfig = jest.requireActual("../app.config").default;
  const [, routerOptions] = appConfig.plugins.find(plugin => plugin[0] === "expo-router");
  const expoConfig = { ...appConfig, extra: { router: routerOptions } };
  return { ...constantsModule, __esModule: true, default: { ...constantsModule.default, expoConfig } };
});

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

// React's development build captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

failOnConsole();
beforeEach(() => {
  resetClock();
  jest.mocked(useLocales).mockReturnValue([{ languageCode: "en" }]);
  jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock: false }]);
});
