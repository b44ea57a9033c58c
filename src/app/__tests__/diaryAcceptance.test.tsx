import { screen } from "@testing-library/react-native";

import { launchApp, pickDateTime, tapControl, typeText } from "@test/app";
import { buildItem, seedMeal } from "@test/builders";
import { createFakeServices } from "@test/fakes/services";

describe("history grouping", () => {
  beforeEach(async () => {
    const services = createFakeServices();
    seedMeal(services, { localTime: "2026-10-05T08:00", items: [buildItem({ carbsG: 10 })] });
    seedMeal(services, { localTime: "2026-10-10T08:00", items: [buildItem({ carbsG: 20.2 })] });
    seedMeal(services, { localTime: "2026-10-10T12:00", items: [buildItem({ carbsG: 30.4 })] });
    seedMeal(services, { localTime: "2026-10-09T08:00", items: [buildItem({ carbsG: 40 })] });
    await launchApp(services);
    await tapControl("History");
  });

  it("lists the days newest first", () => {
    const headings = screen.getAllByRole("heading", { name: /^(Today|Yesterday|\w+, Oct \d+)$/ });

    expect(headings.map(heading => heading.props.children)).toEqual(["Today", "Yesterday", "Mon, Oct 5"]);
  });

  it("shows the sum of each day's meals in its header", () => {
    expect(screen.getByText("50.6 g carbs · 200 kcal · load estimate 25.3")).toBeOnTheScreen();
    expect(screen.getByText("40 g carbs · 100 kcal · load estimate 20.0")).toBeOnTheScreen();
    expect(screen.getByText("10 g carbs · 100 kcal · load estimate 5.0")).toBeOnTheScreen();
  });
});

describe("weekly trend", () => {
  it("shows 7 bars, with zero bars on the days without meals", async () => {
    const services = createFakeServices();
    seedMeal(services, { localTime: "2026-10-10T08:00" });
    seedMeal(services, { localTime: "2026-10-07T08:00", items: [buildItem({ carbsG: 200 })] });

    await launchApp(services);

    const bars = screen.getAllByRole("button", { name: /: (0, no meals|glucose load)/ });
    expect(bars.map(bar => bar.props.accessibilityLabel)).toEqual([
      "Sun, Oct 4: 0, no meals",
      "Mon, Oct 5: 0, no meals",
      "Tue, Oct 6: 0, no meals",
      "Wed, Oct 7: glucose load estimate 100.0, Medium",
      "Thu, Oct 8: 0, no meals",
      "Yesterday: 0, no meals",
      "Today: glucose load estimate 10.0, Low",
    ]);
  });
});

describe("editing a meal's day to yesterday", () => {
  beforeEach(async () => {
    const services = createFakeServices();
    seedMeal(services, { items: [buildItem({ name: "Toast", carbsG: 20 })] });
    seedMeal(services, { items: [buildItem({ name: "Soup", carbsG: 30 })] });
    await launchApp(services);
    await tapControl(/^Soup,/);
    await tapControl("Edit");
    await pickDateTime("Date", "2026-10-09T00:00");
    await tapControl("Save");
    await tapControl("Back");
  });

  it("subtracts it from today's totals", () => {
    expect(screen.getByLabelText("Carbs: 20 g")).toBeOnTheScreen();
  });

  it("moves it to yesterday's group", async () => {
    await tapControl("History");

    expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
    expect(screen.getByText("30 g carbs · 100 kcal · load estimate 15.0")).toBeOnTheScreen();
  });
});

describe("deleting a meal", () => {
  async function deleteMealWithPhoto() {
    const services = createFakeServices();
    seedMeal(services, { hasPhoto: true });
    await launchApp(services);
    await tapControl(/^Toast,/);
    await tapControl("Delete");
    await tapControl("Delete meal");
    return services;
  }

  it("removes it from Home", async () => {
    await deleteMealWithPhoto();

    expect(screen.getByText("No meals today")).toBeOnTheScreen();
  });

  it("removes it from History", async () => {
    await deleteMealWithPhoto();

    await tapControl("History");

    expect(screen.getByText("Your meals will appear here.")).toBeOnTheScreen();
  });

  it("deletes its photo file", async () => {
    const services = await deleteMealWithPhoto();

    expect(services.photoStorage.photoUris.size).toBe(0);
  });
});

describe("deleting all data", () => {
  beforeEach(async () => {
    const services = createFakeServices();
    seedMeal(services, { hasPhoto: true });
    await launchApp(services);
    await tapControl("Settings");
    await tapControl(/^Delete all data/);
    await typeText("Type DELETE to confirm", "DELETE");
    await tapControl("Delete everything");
  });

  it("shows the disclaimer", () => {
    expect(screen.getByRole("button", { name: "I understand" })).toBeOnTheScreen();
  });

  it("leaves Home empty", async () => {
    await tapControl("I understand");

    expect(screen.getByText("No meals today")).toBeOnTheScreen();
  });
});
