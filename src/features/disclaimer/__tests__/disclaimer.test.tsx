import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createRiceServices, getButton, getHeading, launchApp, restartApp, tapControl } from "@test/app";
import { injectFailure } from "@test/system";

const POINT_TITLES = /^(For information only|Not for medication decisions|Stays on your phone)$/;

describe("at first launch", () => {
  const launchFreshInstall = () => launchApp(createRiceServices(), { acceptsDisclaimer: false });

  it("shows the app's name and three points", async () => {
    await launchFreshInstall();

    expect(getHeading("Evenbowl")).toBeOnTheScreen();
    expect(screen.getAllByText(POINT_TITLES)).toHaveLength(3);
  });

  it("is replaced by Home once accepted", async () => {
    await launchFreshInstall();

    await tapControl("I understand");

    expect(getHeading("Today")).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it("stays accepted after a restart", async () => {
    const services = await launchFreshInstall();
    await tapControl("I understand");

    await restartApp(services);

    expect(getHeading("Today")).toBeOnTheScreen();
  });

  it("stays, with a message, when the acceptance cannot be stored", async () => {
    const services = await launchFreshInstall();
    injectFailure(services.keyValueStorage, "set");

    await tapControl("I understand");

    expect(screen.getByText(/^That didn’t go through/)).toBeOnTheScreen();
    expect(getButton("I understand")).toBeOnTheScreen();
  });
});

describe("from Settings", () => {
  it("shows the same points without asking for acceptance", async () => {
    await launchApp(createRiceServices(), { url: "/settings" });

    await tapControl(/^Disclaimer,/);

    expect(screen.getAllByText(POINT_TITLES)).toHaveLength(3);
    expect(screen.queryByText("I understand")).toBeNull();
  });
});
