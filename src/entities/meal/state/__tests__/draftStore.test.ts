import { buildDraft, buildItem, seedMeal } from "@test/builders";

import { createEditDraft } from "../../model/mealDraft";
import { launchStores, throwWriteError } from "../../storage/__tests__/testContext";

function openDraftWithItems(names: string[]) {
  const context = launchStores();
  const draft = buildDraft({ items: names.map(name => buildItem({ name })) });
  context.openEditor(draft, "new");
  return { ...context, draft, listItemNames: () => context.getDraft().items.map(item => item.name) };
}

function readSnapshotAfterRestart(services) {
  return launchStores(services).getDraft().readSnapshot();
}

describe("draft items", () => {
  it("gives an added item an id and the draft's meal id", () => {
    const { getDraft, draft } = openDraftWithItems([]);

    getDraft().addItem(buildItem());

    expect(getDraft().items).toEqual([{ ...buildItem(), id: expect.any(String), mealId: draft.mealId }]);
  });

  it.each([
    ["accepts a 30th", 29, true],
    ["refuses a 31st", 30, false],
  ])("%s item", (_, itemCount, expected) => {
    const { getDraft } = openDraftWithItems(Array(itemCount).fill("Toast"));

    expect(getDraft().addItem(buildItem())).toBe(expected);
    expect(getDraft().items).toHaveLength(30);
  });

  it("replaces an item at its index", () => {
    const { getDraft, draft, listItemNames } = openDraftWithItems(["Toast", "Egg", "Tea"]);

    getDraft().replaceItem(draft.items[1].id, buildItem({ name: "Jam" }));

    expect(listItemNames()).toEqual(["Toast", "Jam", "Tea"]);
  });

  it("removes only one of two equal items", () => {
    const { getDraft, draft, listItemNames } = openDraftWithItems(["Toast", "Egg", "Toast"]);

    getDraft().removeItem(draft.items[0].id);

    expect(listItemNames()).toEqual(["Egg", "Toast"]);
  });

  it("adds an item when the snapshot cannot be written", () => {
    const { getDraft, storage, listItemNames } = openDraftWithItems(["Toast"]);
    jest.spyOn(storage, "set").mockImplementation(throwWriteError);

    getDraft().addItem(buildItem({ name: "Jam" }));

    expect(listItemNames()).toEqual(["Toast", "Jam"]);
  });
});

describe("draft snapshot", () => {
  it("restores an unfinished meal after a restart", () => {
    const { getDraft, services, draft } = openDraftWithItems(["Toast"]);
    const details = { mealType: "snack", eatenAt: "2026-10-09T22:00:00-04:00", note: " Unfinished " };

    getDraft().writeSnapshot(details);

    expect(readSnapshotAfterRestart(services)).toEqual({ ...draft, ...details });
  });

  it("is removed when the draft becomes blank", () => {
    const { getDraft, services, draft } = openDraftWithItems(["Toast"]);

    getDraft().removeItem(draft.items[0].id);

    expect(readSnapshotAfterRestart(services)).toBeUndefined();
  });

  it("is removed when the draft is closed", () => {
    const { getDraft, services } = openDraftWithItems(["Toast"]);

    getDraft().closeDraft();

    expect(readSnapshotAfterRestart(services)).toBeUndefined();
  });

  it("is ignored when the app ended right after saving its meal", () => {
    const { diary, services, draft } = openDraftWithItems(["Toast"]);

    diary.saveMeal(draft);

    expect(readSnapshotAfterRestart(services)).toBeUndefined();
  });

  it("does not restore a meal that was saved and later deleted", () => {
    const { diary, services, draft } = openDraftWithItems(["Toast"]);
    diary.saveMeal(draft);

    launchStores(services).diary.deleteMeal(draft.mealId);

    expect(readSnapshotAfterRestart(services)).toBeUndefined();
  });

  it("is unchanged by editing and deleting another meal", () => {
    const { services, draft } = openDraftWithItems(["Toast"]);
    const meal = seedMeal(services);
    const { diary, getDraft, openEditor } = launchStores(services);

    openEditor(createEditDraft(meal), "edit");
    getDraft().addItem(buildItem());
    diary.deleteMeal(meal.id);
    getDraft().closeDraft();

    expect(readSnapshotAfterRestart(services)).toEqual(draft);
  });

  it("is replaced by another new draft", () => {
    const { services, openEditor } = openDraftWithItems(["Toast"]);
    const nextDraft = buildDraft();

    openEditor(nextDraft, "new");

    expect(readSnapshotAfterRestart(services)).toEqual(nextDraft);
  });
});
