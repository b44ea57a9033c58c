import { act, fireEvent, screen } from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { AppState, DeviceEventEmitter, Platform } from "react-native";

import { advanceTime } from "./app";

export function setSystemLanguages(languageCodes) {
  jest.mocked(useLocales).mockReturnValue(languageCodes.map(languageCode => ({ languageCode })));
}

/** Brings the app back to the foreground, by calling each AppState listener that is still subscribed. */
export async function resumeApp() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventName], index) => eventName === "change" && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener("active")));
  await advanceTime();
}

function swipeBack() {
  const topScreen = screen.UNSAFE_root.findAll(node => node.type === "RNSScreen").at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? "nativeDismissCancelled" : "dismissed";
  fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

/** Sends the native event of the Back button on Android, and of the edge swipe on iOS. */
export async function triggerSystemBack() {
  if (Platform.OS === "android") act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else swipeBack();
  await advanceTime();
}

/** Makes `service[methodName]` throw until the returned spy is restored. */
export function injectFailure(service, methodName) {
  return jest.spyOn(service, methodName).mockImplementation(() => {
    throw new Error(`Injected failure in ${methodName}`);
  });
}

export const INJECTED_DELAY_MS = 60_000;

/** Makes the asynchronous `service[methodName]` take `INJECTED_DELAY_MS`. */
export function injectDelay(service, methodName) {
  const originalMethod = service[methodName];
  service[methodName] = async (...args) => {
    await new Promise(resolve => setTimeout(resolve, INJECTED_DELAY_MS));
    return originalMethod(...args);
  };
}
