import { buildDraft, buildItem, buildRiceItem } from "@test/builders";

import { createEditDraft } from "../../model/mealDraft";
import { launchStores } from "./testContext";

function saveFood(diary, name: string) {
  return diary.saveMeal(buildDraft({ items: [buildItem({ name })] }));
}

function readRecentNames(diary) {
  return diary.readRecentItems().map(item => item.name);
}

describe("recent items", () => {
  it("lists each food once, the last logged first", () => {
    const { diary } = launchStores();

    for (const name of ["Toast", "Egg", "Tea", "Egg"]) saveFood(diary, name);

    expect(readRecentNames(diary)).toEqual(["Egg", "Tea", "Toast"]);
  });

  it("keeps the last serving of a food", () => {
    const { diary } = launchStores();
    const lastItem = buildRiceItem(70);

    diary.saveMeal(buildDraft({ items: [buildRiceItem(250)] }));
    diary.saveMeal(buildDraft({ items: [lastItem] }));

    expect(diary.readRecentItems()).toEqual([lastItem]);
  });

  it("keeps only the last 60 foods", () => {
    const { diary } = launchStores();
    const names = Array.from({ length: 61 }, (_, index) => `Food ${index}`);

    for (const name of names) saveFood(diary, name);

    expect(readRecentNames(diary)).toEqual(names.slice(1).reverse());
  });

  it("promotes only the items that an edit adds", () => {
    const { diary } = launchStores();
    const meal = saveFood(diary, "Toast");
    saveFood(diary, "Egg");
    const addedItem = { ...buildItem({ name: "Jam" }), id: "jam", mealId: meal.id };

    diary.saveMeal({ ...createEditDraft(meal), items: [...meal.items, addedItem] });

    expect(readRecentNames(diary)).toEqual(["Jam", "Egg", "Toast"]);
  });
});
