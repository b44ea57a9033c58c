import { randomUUID } from "node:crypto";

import { createRecordStore } from "@/shared/lib/storage";
import { RICE_FIXTURE } from "@test/builders";
import { createMemoryStorage } from "@test/fakes/memoryStorage";

import { searchFoods } from "../../search";
import { createCatalogStore } from "../catalogStore";
import { addSearchFields } from "../customFood";

const BUN_VALUES = { name: "Homemade bun", carbsG: 40, kcal: 210, gi: null };

function createTestContext({ storage = createMemoryStorage(), loadFoodTable = () => [RICE_FIXTURE] } = {}) {
  const store = createCatalogStore(createRecordStore(storage), { loadFoodTable, createId: randomUUID });
  return { storage, store, catalog: store.getState() };
}

describe("custom foods", () => {
  it("keeps a saved food across a restart", () => {
    const { storage, catalog } = createTestContext();

    const { id } = catalog.saveCustomFood(BUN_VALUES);

    expect(createTestContext({ storage }).catalog.findFood(id)).toEqual({
      id,
      name: "Homemade bun",
      carbsPerServing: 40,
      kcalPerServing: 210,
      gi: null,
      servingLabel: "1 serving",
      createdAt: new Date().toISOString(),
    });
  });

  it("lists the newest food first", () => {
    const { catalog } = createTestContext();
    const olderFood = catalog.saveCustomFood(BUN_VALUES);
    jest.advanceTimersByTime(1000);
    const newerFood = catalog.saveCustomFood(BUN_VALUES);

    expect(catalog.listCustomFoods().customFoods).toEqual([newerFood, olderFood]);
  });

  it("keeps the id and createdAt of an edited food", () => {
    const { catalog } = createTestContext();
    const food = catalog.saveCustomFood(BUN_VALUES);
    jest.advanceTimersByTime(1000);

    catalog.saveCustomFood({ ...BUN_VALUES, carbsG: 35 }, food);

    expect(catalog.listCustomFoods().customFoods).toEqual([{ ...food, carbsPerServing: 35 }]);
  });

  it("deletes only the given food", () => {
    const { catalog } = createTestContext();
    const remainingFood = catalog.saveCustomFood(BUN_VALUES);
    const deletedFood = catalog.saveCustomFood(BUN_VALUES);

    catalog.deleteCustomFood(deletedFood.id);

    expect(catalog.listCustomFoods().customFoods).toEqual([remainingFood]);
  });

  it("counts an unreadable food and lists the others", () => {
    const { catalog } = createTestContext({ storage: createMemoryStorage({ "customFood:corrupt": '{"id":' }) });
    const food = catalog.saveCustomFood(BUN_VALUES);

    expect(catalog.listCustomFoods()).toEqual({ customFoods: [food], unreadableCount: 1 });
  });

  it("throws when the write fails", () => {
    const { storage, catalog } = createTestContext();
    jest.spyOn(storage, "set").mockImplementation(() => {
      throw new Error("storage is full");
    });

    expect(() => catalog.saveCustomFood(BUN_VALUES)).toThrow("storage is full");
  });

  it("notifies subscribers of each save and deletion", () => {
    const { store, catalog } = createTestContext();
    const listener = jest.fn();
    store.subscribe(listener);

    catalog.deleteCustomFood(catalog.saveCustomFood(BUN_VALUES).id);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it("makes a saved food searchable by name", () => {
    const food = addSearchFields(createTestContext().catalog.saveCustomFood(BUN_VALUES));
    const options = { language: "en", loggedFoodIds: new Set(), limit: 10 };

    expect(searchFoods([RICE_FIXTURE, food], "bun", options).foods).toEqual([food]);
  });
});

describe("bundled table", () => {
  it("finds a food by id", () => {
    expect(createTestContext().catalog.findFood(RICE_FIXTURE.id)).toBe(RICE_FIXTURE);
  });

  it("is not loaded before its first use", () => {
    const loadFoodTable = jest.fn();

    createTestContext({ loadFoodTable }).catalog.listCustomFoods();

    expect(loadFoodTable).not.toHaveBeenCalled();
  });

  it("is loaded once", () => {
    const loadFoodTable = jest.fn(() => [RICE_FIXTURE]);
    const { catalog } = createTestContext({ loadFoodTable });

    catalog.getTableFoods();
    catalog.getTableFoods();

    expect(loadFoodTable).toHaveBeenCalledTimes(1);
  });

  it.each(['[{"id":', "{}"])("is empty when its file holds %j", text => {
    expect(createTestContext({ loadFoodTable: () => JSON.parse(text) }).catalog.getTableFoods()).toEqual([]);
  });
});
