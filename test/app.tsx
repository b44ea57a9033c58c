import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { RootProviders } from "@/app/RootProviders";
import { createStores } from "@/app/stores";
import { DOUBLE_TAP_INTERVAL_MS } from "@/shared/ui";

import { createFakeServices } from "./fakes/services";

/** Runs pending promises and timers for `durationMs`, by default long enough that the next tap is no double tap. */
export async function advanceTime(durationMs = DOUBLE_TAP_INTERVAL_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real routes on `services`, and returns `services`. */
export async function launchApp(services = createFakeServices(), { url = "/", acceptsDisclaimer = true } = {}) {
  if (acceptsDisclaimer) createStores(services).preferenceStore.getState().acceptDisclaimer();
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <RootProviders services={services}>{children}</RootProviders>,
  });
  await advanceTime();
  return services;
}

/** Ends the app without warning, as the system does, and starts it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  await launchApp(services, { acceptsDisclaimer: false });
}

/** Taps the last control with this name, which is the one in the footer or the topmost overlay. */
export async function tapControl(name, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function typeText(label, text) {
  const input = screen.getByLabelText(label);
  fireEvent(input, "focus");
  fireEvent.changeText(input, text);
  await advanceTime();
}

/** Sets the editor's "Date" or "Time" from `localTime`. */
export async function pickDateTime(fieldName, localTime) {
  await tapControl(new RegExp(`^${fieldName}:`));
  fireEvent(screen.getByLabelText("System picker"), "confirm", new Date(localTime));
  await advanceTime();
}

export async function openServingPicker(foodName) {
  await tapControl("Add from database");
  await typeText("Search foods", foodName.toLowerCase());
  await tapControl(new RegExp(`^${foodName},`));
}

export async function fillManualItem({ name = "Toast", carbs = "20", kcal = "100", gi = "" } = {}) {
  await tapControl("Add manually");
  await typeText("Name", name);
  await typeText("Total carbs", carbs);
  await typeText("Calories", kcal);
  if (gi) await typeText("Glycemic index (optional)", gi);
}

export async function addManualItem(values) {
  await fillManualItem(values);
  await tapControl("Add");
}
