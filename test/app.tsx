import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";

import { RootProviders } from "@/app/RootProviders";
import { createStores } from "@/app/stores";
import { DOUBLE_TAP_INTERVAL_MS } from "@/shared/ui";

import { RICE_FIXTURE, seedDraft } from "./builders";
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
export async function restartApp(services, url = "/") {
  screen.unmount();
  await launchApp(services, { url, acceptsDisclaimer: false });
}

/** Returns fake services whose food table holds only `RICE_FIXTURE`. */
export function createRiceServices(overrides = {}) {
  return createFakeServices({ loadFoodTable: () => [RICE_FIXTURE], ...overrides });
}

/** Starts on Log meal: empty, or with a restored draft built from `draftOptions`. */
export async function launchEditor(draftOptions = undefined, services = createRiceServices()) {
  if (draftOptions) seedDraft(services, draftOptions);
  return launchApp(services, { url: "/log-meal" });
}

/** Follows a link while the app is running. */
export async function openLink(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export function getHeading(name) {
  return screen.getByRole("heading", { name });
}

/** Taps the last control with this name, which is the one in the footer or the topmost overlay. */
export async function tapControl(name, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

/** Both taps arrive before React renders again. */
export async function doubleTapControl(name) {
  const control = screen.getAllByRole("button", { name }).at(-1);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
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
