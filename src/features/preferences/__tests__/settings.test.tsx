import { screen } from "@testing-library/react-native";
import { useCalendars } from "expo-localization";
import { router } from "expo-router";

import {
  createRiceServices,
  doubleTapControl,
  getButton,
  getHeading,
  launchApp,
  openLink,
  restartApp,
  tapControl,
  typeText,
} from "@test/app";
import { buildRiceItem, readStoredMeals, readStoredRecords, seedCustomFood, seedDraft, seedMeal } from "@test/builders";
import { injectFailure, setSystemLanguages } from "@test/system";

import { version } from "../../../../package.json";

async function launchSettings() {
  const services = createRiceServices();
  seedMeal(services, { items: [buildRiceItem()], hasPhoto: true });
  seedCustomFood(services);
  seedDraft(services);
  return launchApp(services, { url: "/settings" });
}

describe("the language", () => {
  it.each([
    [["ko", "en"], "설정"],
    [["ja", "ko"], "설정"],
    [["fr"], "Settings"],
  ])("follows a phone set to %j by default", async (languageCodes, expectedTitle) => {
    setSystemLanguages(languageCodes);

    await launchSettings();

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it("keeps a choice over the phone's language after a restart", async () => {
    setSystemLanguages(["ko"]);
    const services = await launchSettings();
    await tapControl("English");

    await restartApp(services, "/settings");

    expect(getButton("English, selected")).toBeOnTheScreen();
  });

  it("follows the phone again when System is chosen", async () => {
    setSystemLanguages(["ko"]);
    await launchSettings();
    await tapControl("English");

    await tapControl("System");

    expect(getHeading("설정")).toBeOnTheScreen();
  });

  it("applies to saved meals and dates on Home", async () => {
    await launchSettings();
    await tapControl("한국어");

    await tapControl("뒤로");

    expect(screen.getByText("10월 10일 토요일")).toBeOnTheScreen();
    expect(getButton(/^쌀밥, 아침 · 오전 8:00/)).toBeOnTheScreen();
  });

  it("leaves the 24-hour clock to the phone", async () => {
    jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock: true }]);
    await launchSettings();

    await tapControl("Back");

    expect(screen.getByText("Breakfast · 08:00")).toBeOnTheScreen();
  });

  it("is unchanged, with a message, when the write fails", async () => {
    const services = await launchSettings();
    injectFailure(services.keyValueStorage, "set");

    await tapControl("한국어");

    expect(screen.getByText(/^That didn’t go through/)).toBeOnTheScreen();
    expect(getButton("System, selected")).toBeOnTheScreen();
  });
});

describe("the links", () => {
  it("open the custom foods, which they count", async () => {
    await launchSettings();

    await tapControl("Custom foods, 1 food");

    expect(getHeading("Custom foods")).toBeOnTheScreen();
  });

  it("open About with the version, the privacy note and the data credits", async () => {
    await launchSettings();

    await tapControl(/^About,/);

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText(/Removing the app removes it/)).toBeOnTheScreen();
    expect(screen.getByText("USDA FNDDS 2021–2023")).toBeOnTheScreen();
  });
});

describe("the typed confirmation of Delete all data", () => {
  beforeEach(() => launchApp(createRiceServices(), { url: "/delete-data" }));

  it.each(["delete", "  Delete ", " 삭제 "])("accepts %j", async text => {
    await typeText("Type DELETE to confirm", text);

    expect(getButton("Delete everything")).toBeEnabled();
  });

  it.each(["", "DELET", "delete all"])("refuses %j", async text => {
    await typeText("Type DELETE to confirm", text);

    expect(getButton("Delete everything")).toBeDisabled();
  });
});

describe("Delete all data", () => {
  async function deleteAllData() {
    await tapControl(/^Delete all data/);
    await typeText("Type DELETE to confirm", "DELETE");
    await doubleTapControl("Delete everything");
  }

  it("leaves no record and no file", async () => {
    const services = await launchSettings();
    services.photoStorage.createTemporaryFile();

    await deleteAllData();

    expect(readStoredRecords(services)).toEqual({});
    expect([...services.photoStorage.photoUris, ...services.photoStorage.temporaryUris]).toEqual([]);
  });

  it("leaves no way past the disclaimer", async () => {
    await launchSettings();
    await deleteAllData();

    await openLink("/settings");

    expect(getButton("I understand")).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it("leaves no draft or recent food in the editor", async () => {
    await launchSettings();
    await deleteAllData();
    await tapControl("I understand");

    await tapControl("Log meal");

    expect(screen.queryByText(/Toast|Cooked white rice/)).toBeNull();
  });

  it("leaves no custom food in search", async () => {
    await launchSettings();
    await deleteAllData();

    for (const name of ["I understand", "Log meal", "Add from database"]) await tapControl(name);
    await typeText("Search foods", "granola");
    expect(getHeading("No match")).toBeOnTheScreen();
  });

  it("returns to the phone's language", async () => {
    setSystemLanguages(["ko"]);
    await launchSettings();
    await tapControl("English");

    await deleteAllData();

    expect(getButton("확인했어요")).toBeOnTheScreen();
  });

  it("keeps the diary, with a message, when the photos cannot be deleted", async () => {
    const services = await launchSettings();
    injectFailure(services.photoStorage, "deleteAllPhotos");

    await deleteAllData();

    expect(screen.getByText(/^That didn’t go through/)).toBeOnTheScreen();
    expect(readStoredMeals(services)).toHaveLength(1);
  });
});
