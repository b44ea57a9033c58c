import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import { getButton, getHeading, launchApp, openLink } from "@test/app";
import { createFakeServices } from "@test/fakes/services";

const ROUTE_URLS = getMockContext("./app")
  .keys()
  .filter(filePath => !filePath.endsWith("_layout.tsx"))
  .map(filePath => filePath.replace(/^\.|(index)?\.tsx$/g, "").replace(/\[.+\]/, "any-value"));

describe("before the disclaimer is accepted", () => {
  it.each([...ROUTE_URLS, "/_sitemap", "/+not-found", "/no/such/page"])("a launch at %s shows it", async url => {
    await launchApp(createFakeServices(), { url, acceptsDisclaimer: false });

    expect(getButton("I understand")).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it.each(["/history", "/_sitemap"])("a link to %s does not leave it", async url => {
    await launchApp(createFakeServices(), { acceptsDisclaimer: false });

    await openLink(url);

    expect(getButton("I understand")).toBeOnTheScreen();
  });
});

describe("after the disclaimer is accepted", () => {
  it("opens Home for a link to the first-launch screen", async () => {
    await launchApp(createFakeServices(), { url: "/welcome" });

    expect(getHeading("Today")).toBeOnTheScreen();
    expect(screen.queryByText("I understand")).toBeNull();
  });
});
