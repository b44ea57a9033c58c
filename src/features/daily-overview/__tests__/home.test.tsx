import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { advanceTime, createRiceServices, getButton, getHeading, launchApp, tapControl } from "@test/app";
import { buildItem, seedMeal } from "@test/builders";
import { setClock, TODAY } from "@test/clock";
import { injectFailure, resumeApp } from "@test/system";

async function launchWithMeals(...mealOptions) {
  const services = createRiceServices();
  mealOptions.forEach(options => seedMeal(services, options));
  await launchApp(services);
}

describe("without meals today", () => {
  it("shows the first-meal hint in a new diary", async () => {
    await launchWithMeals();

    expect(screen.getByText(/^Pick what you ate/)).toBeOnTheScreen();
  });

  it("shows the recent-foods hint when there are older meals", async () => {
    await launchWithMeals({ localTime: "2026-01-01T08:00" });

    expect(screen.getByText("Your recent foods are one tap away.")).toBeOnTheScreen();
  });

  it("gives the day no band", async () => {
    await launchWithMeals();

    expect(screen.queryByText(/ impact$/)).toBeNull();
  });
});

describe("with meals today", () => {
  it.each([
    [[24.6, 39.7, 15.7], "80.0", "Low impact"],
    [[40, 40.1], "80.1", "Medium impact"],
    [[30.4, 33.8, 55.8], "120.0", "High impact"],
  ])("sums the loads %j to %s, %s", async (loads, expectedLoad, expectedBand) => {
    await launchWithMeals(...loads.map(carbsG => ({ items: [buildItem({ carbsG, gi: 100 })] })));

    expect(screen.getByText(`Glucose load so far ${expectedLoad}`)).toBeOnTheScreen();
    expect(screen.getByText(expectedBand)).toBeOnTheScreen();
  });

  it("lists them newest first", async () => {
    await launchWithMeals(...["09:00", "12:00", "07:00"].map(clockTime => ({ localTime: `${TODAY}T${clockTime}` })));

    expect(screen.getAllByText(/[AP]M$/).map(text => text.props.children.replace(/\s/g, " "))).toEqual([
      "Lunch · 12:00 PM",
      "Breakfast · 9:00 AM",
      "Breakfast · 7:00 AM",
    ]);
  });
});

describe("the chart", () => {
  it.each([
    ["2026-03-09T00:30", ["Tue, Mar 3", "Wed, Mar 4", "Thu, Mar 5", "Fri, Mar 6", "Sat, Mar 7"]],
    ["2026-11-01T23:30", ["Mon, Oct 26", "Tue, Oct 27", "Wed, Oct 28", "Thu, Oct 29", "Fri, Oct 30"]],
  ])("covers 7 days across the daylight saving change before %s in New York", async (localTime, expectedDays) => {
    setClock(localTime, "America/New_York");

    await launchWithMeals();

    const days = screen.getAllByLabelText(/no meals$/).map(bar => bar.props.accessibilityLabel.split(":")[0]);
    expect(days).toEqual([...expectedDays, "Yesterday", "Today"]);
  });

  it("distinguishes a day with a 0-load meal from a day without meals", async () => {
    await launchWithMeals({ items: [buildItem({ carbsG: 0 })] });

    expect(getButton("Today: glucose load estimate 0.0, Low")).toBeOnTheScreen();
    expect(getButton("Yesterday: 0, no meals")).toBeOnTheScreen();
  });

  it("opens History at the day of a tapped bar", async () => {
    await launchWithMeals({ localTime: "2026-10-07T08:00" });

    await tapControl(/^Wed, Oct 7:/);

    expect(screen).toHavePathnameWithParams("/history?day=2026-10-07");
  });
});

describe("the day rolls over", () => {
  function expectNextDay() {
    expect(screen.getByText("Sun, Oct 11")).toBeOnTheScreen();
    expect(getHeading("No meals today")).toBeOnTheScreen();
    expect(getButton("Yesterday: glucose load estimate 10.0, Low")).toBeOnTheScreen();
  }

  it("when Home stays open past midnight", async () => {
    setClock(`${TODAY}T23:59`);
    await launchWithMeals({ localTime: `${TODAY}T08:00` });

    await advanceTime(60_000);

    expectNextDay();
  });

  it("when the app resumes the next morning", async () => {
    await launchWithMeals({ localTime: `${TODAY}T08:00` });
    setClock("2026-10-11T07:00");

    await resumeApp();

    expectNextDay();
  });
});

describe("the ad", () => {
  const createAdServices = () => createRiceServices({ adBanner: { render: () => <Text>Advertisement</Text> } });
  const countHostElements = () => screen.UNSAFE_root.findAll(node => typeof node.type === "string").length;

  it("is shown on Home", async () => {
    await launchApp(createAdServices());

    expect(screen.getByText("Advertisement")).toBeOnTheScreen();
  });

  it.each(["/log-meal", "/history", "/settings"])("is not shown at %s", async url => {
    await launchApp(createAdServices(), { url });

    expect(screen.queryByText("Advertisement")).toBeNull();
  });

  it("is not mounted on the first-launch disclaimer", async () => {
    await launchApp(createAdServices(), { acceptsDisclaimer: false });

    expect(screen.queryByText("Advertisement", { includeHiddenElements: true })).toBeNull();
  });

  it("has no placeholder when absent", async () => {
    await launchApp(createAdServices());
    const countWithAd = countHostElements();
    screen.unmount();

    await launchWithMeals();

    expect(countHostElements()).toBe(countWithAd - 1);
  });

  it("leaves Home as without an ad when it throws", async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation();
    await launchWithMeals();
    const countWithoutAd = countHostElements();
    screen.unmount();
    const services = createAdServices();
    injectFailure(services.adBanner, "render");

    await launchApp(services);

    expect(getHeading("Today")).toBeOnTheScreen();
    expect(countHostElements()).toBe(countWithoutAd);
  });
});
