import { screen } from "@testing-library/react-native";

import { addManualItem, createRiceServices, getButton, getHeading, launchApp, tapControl } from "@test/app";
import { readStoredMeals, readStoredRecords, seedDailyMeals, seedMeal } from "@test/builders";
import { resumeApp } from "@test/system";

describe("one truncated record among 100 meals", () => {
  async function launchWithTruncatedMeal(url) {
    const services = createRiceServices();
    seedDailyMeals(services, 99);
    const key = `meal:${seedMeal(services).id}`;
    const truncatedText = services.keyValueStorage.getString(key).slice(0, 120);
    services.keyValueStorage.set(key, truncatedText);
    await launchApp(services, { url });
    return { services, key, truncatedText };
  }

  it.each(["/", "/history"])("is reported at %s beside the other meals", async url => {
    await launchWithTruncatedMeal(url);

    expect(screen.getByText(/^1 meal could not be read/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Toast,/)).not.toHaveLength(0);
  });

  it("is kept when another meal is saved on its day", async () => {
    const { services, key, truncatedText } = await launchWithTruncatedMeal("/log-meal");

    await tapControl(/^Add Toast/);
    await tapControl("Save");

    expect(services.keyValueStorage.getString(key)).toBe(truncatedText);
    expect(readStoredMeals(services)).toHaveLength(100);
  });
});

describe.each(['{"trunc', "[42]"])("a record that holds %s", corruptText => {
  function seedCorruptRecord(key) {
    const services = createRiceServices();
    seedMeal(services);
    services.keyValueStorage.set(key, corruptText);
    return services;
  }

  it("hides no meal when it is the day index", async () => {
    await launchApp(seedCorruptRecord("day:2026-10-10"));

    expect(getButton(/^Toast,/)).toBeOnTheScreen();
  });

  it("shows the disclaimer and then the diary when it is the settings", async () => {
    await launchApp(seedCorruptRecord("settings"), { acceptsDisclaimer: false });

    await tapControl("I understand");

    expect(getButton(/^Toast,/)).toBeOnTheScreen();
  });

  it.each(["mealDraft", "recentFoods"])("does not prevent logging when it is %s", async key => {
    const services = await launchApp(seedCorruptRecord(key), { url: "/log-meal" });

    await addManualItem();
    await tapControl("Save");

    expect(readStoredMeals(services)).toHaveLength(2);
  });
});

describe("data with a newer schema version", () => {
  function seedNewerData() {
    const services = createRiceServices();
    seedMeal(services);
    services.photoStorage.photoUris.add("photos/newer_1.jpg");
    services.keyValueStorage.set("trackedPhotos", '["photos/newer_1.jpg"]');
    services.keyValueStorage.set("day:2026-10-10", '{"format":2}');
    services.keyValueStorage.set("schemaVersion", "2");
    return services;
  }

  it("asks for an update and offers no action", async () => {
    await launchApp(seedNewerData(), { acceptsDisclaimer: false });

    expect(getHeading("Update Evenbowl")).toBeOnTheScreen();
    expect(screen.queryByRole("button")).toBeNull();
  });

  it.each(["/", "/log-meal", "/delete-data"])("is unchanged by a launch at %s", async url => {
    const services = seedNewerData();
    services.keyValueStorage.set("settings", '{"language":"en","disclaimerAcceptedAt":"2026-01-01T00:00:00Z"}');
    const expectedRecords = readStoredRecords(services);

    await launchApp(services, { url, acceptsDisclaimer: false });
    await resumeApp();

    expect(readStoredRecords(services)).toEqual(expectedRecords);
    expect([...services.photoStorage.photoUris]).toEqual(["photos/newer_1.jpg"]);
  });
});
