import { screen } from "@testing-library/react-native";

import { createRiceServices, getHeading, launchApp, tapControl } from "@test/app";
import { seedMeal } from "@test/builders";

describe("How estimates work", () => {
  const launchGuide = () => launchApp(createRiceServices(), { url: "/estimates" });

  it.each(["/", "/log-meal", "/meal/saved", "/settings"])("opens from %s", async url => {
    const services = createRiceServices();
    seedMeal(services, { mealId: "saved" });
    await launchApp(services, { url });

    await tapControl(/How estimates work/);

    expect(getHeading("How estimates work")).toBeOnTheScreen();
  });

  it("shows one example of the formula", async () => {
    await launchGuide();

    expect(screen.getByText("50 × 30 ÷ 100")).toBeOnTheScreen();
    expect(screen.getByText("Medium 15.0")).toBeOnTheScreen();
  });

  it("shows the meal and day scales", async () => {
    await launchGuide();

    expect(screen.getByText("Above 10, below 20")).toBeOnTheScreen();
    expect(screen.getByText("Above 80, below 120")).toBeOnTheScreen();
  });

  it("names the limits of the estimate", async () => {
    await launchGuide();

    expect(screen.getByText("High meals can make a Low day")).toBeOnTheScreen();
    expect(screen.getByText("Carbs include fiber")).toBeOnTheScreen();
    expect(screen.getByText("People respond differently")).toBeOnTheScreen();
  });
});
