import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { advanceTime, createRiceServices, getButton, getHeading, launchApp, tapControl } from "@test/app";
import { buildItem, seedDailyMeals, seedMeal } from "@test/builders";

/** The height that the test set-up gives each row of a list. */
const DAY_GROUP_HEIGHT = 100;

async function launchHistory(carbsByDay) {
  const services = createRiceServices();
  for (const [localDay, carbsG] of Object.entries(carbsByDay)) {
    seedMeal(services, { localTime: `${localDay}T08:00`, items: [buildItem({ carbsG })] });
  }
  await launchApp(services, { url: "/history" });
}

async function launchDailyHistory(dayCount, url = "/history") {
  const services = createRiceServices();
  seedDailyMeals(services, dayCount);
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await launchApp(services, { url });
}

async function logRice() {
  for (const name of ["Log meal", "Add from database", "Add Cooked white rice", "Done", "Save"]) await tapControl(name);
}

function getScrollOffset() {
  return jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall?.[0].y;
}

describe("an empty diary", () => {
  it("shows the first meal after it is logged from History", async () => {
    await launchHistory({});

    await logRice();

    expect(getHeading("History")).toBeOnTheScreen();
    expect(getButton(/^Cooked white rice,/)).toBeOnTheScreen();
  });
});

describe("the week summary", () => {
  it("averages over the days that have a meal, even one of 0 g", async () => {
    await launchHistory({ "2026-10-05": 60, "2026-10-06": 0 });

    expect(screen.getByLabelText("Total carbs: 60 g")).toBeOnTheScreen();
    expect(screen.getByLabelText("Daily average · 2 logged days: 30 g")).toBeOnTheScreen();
  });

  it("counts the meals of each band", async () => {
    await launchHistory({ "2026-10-05": 10, "2026-10-06": 20, "2026-10-07": 40 });

    expect(screen.getByText("2 Low")).toBeOnTheScreen();
    expect(screen.getByText("0 Medium")).toBeOnTheScreen();
    expect(screen.getByText("1 High")).toBeOnTheScreen();
  });
});

describe("the week switcher", () => {
  beforeEach(() => launchHistory({ "2026-10-10": 20, "2026-09-20": 45 }));

  it("starts at the current week, which is the last", () => {
    expect(getHeading("Oct 4 – Oct 10")).toBeOnTheScreen();
    expect(getButton("Next week")).toBeDisabled();
  });

  it("says that a week has no meals while the list keeps the whole diary", async () => {
    await tapControl("Previous week");

    expect(screen.getByText("No meals logged this week")).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Toast,/)).toHaveLength(2);
  });

  it("stops at the week of the first meal", async () => {
    await tapControl("Previous week");
    await tapControl("Previous week");

    expect(screen.getByLabelText("Total carbs: 45 g")).toBeOnTheScreen();
    expect(getButton("Previous week")).toBeDisabled();
  });

  it("goes forward again", async () => {
    await tapControl("Previous week");

    await tapControl("Next week");

    expect(getHeading("Oct 4 – Oct 10")).toBeOnTheScreen();
  });
});

describe("going to a day", () => {
  it("scrolls to the day of a tapped bar", async () => {
    await launchDailyHistory(30);

    await tapControl(/^Mon, Oct 5:/);

    expect(getScrollOffset()).toBe(5 * DAY_GROUP_HEIGHT);
  });

  it("scrolls to the day of a link", async () => {
    await launchDailyHistory(30, "/history?day=2026-10-06");
    await advanceTime();

    expect(getScrollOffset()).toBe(4 * DAY_GROUP_HEIGHT);
  });

  it("says that a tapped day has no meals", async () => {
    await launchHistory({ "2026-10-10": 20 });

    await tapControl(/^Mon, Oct 5:/);

    expect(screen.getByText("No meals on Mon, Oct 5")).toBeOnTheScreen();
  });
});

describe("after a day's only meal is deleted from Meal Detail", () => {
  async function deleteOldestMeal() {
    for (const name of [/^Toast,/, "Delete", "Delete meal"]) await tapControl(name);
  }

  beforeEach(async () => {
    await launchHistory({ "2026-10-10": 20, "2026-10-05": 45 });
    await deleteOldestMeal();
  });

  it("lists only the other day", () => {
    expect(getHeading("Today")).toBeOnTheScreen();
    expect(screen.queryByText("Mon, Oct 5")).toBeNull();
  });

  it("excludes the meal from the week summary", () => {
    expect(screen.getByLabelText("Total carbs: 20 g")).toBeOnTheScreen();
  });

  it("says that the day has no meals when its bar is tapped", async () => {
    await tapControl(/^Mon, Oct 5:/);

    expect(screen.getByText("No meals on Mon, Oct 5")).toBeOnTheScreen();
  });

  describe("and then the diary's last meal", () => {
    beforeEach(deleteOldestMeal);

    it("shows the empty state", () => {
      expect(getHeading("Your meals will appear here.")).toBeOnTheScreen();
    });

    it("lists the next logged meal", async () => {
      await logRice();

      expect(getHeading("History")).toBeOnTheScreen();
      expect(getButton(/^Cooked white rice,/)).toBeOnTheScreen();
    });
  });
});

describe("years of meals", () => {
  it("scroll to the first day, which is shown with its year", async () => {
    await launchDailyHistory(730);

    fireEvent.scroll(getHeading("Today"), {
      nativeEvent: {
        contentOffset: { x: 0, y: 722 * DAY_GROUP_HEIGHT },
        contentSize: { width: 390, height: 730 * DAY_GROUP_HEIGHT },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await advanceTime();

    expect(getHeading("Fri, Oct 11, 2024")).toBeOnTheScreen();
  });
});
