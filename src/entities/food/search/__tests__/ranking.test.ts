import { buildFood, searchIds } from "./fixtures";

describe("ranking", () => {
  it("orders equally common foods by match tier", () => {
    const foods = [
      buildFood("Licorice"),
      buildFood("Frozen riced cauliflower"),
      buildFood("Riced broccoli"),
      buildFood("Rice pudding"),
      buildFood("Brown rice"),
      buildFood("Bap", { aliases: ["rice"] }),
      buildFood("Rice"),
    ];

    expect(searchIds(foods, "rice")).toEqual(foods.map(({ id }) => id).reverse());
  });

  it("puts an exact match above a more common partial match", () => {
    const foods = [buildFood("Peach pie", { commonnessUs: 5 }), buildFood("Peach", { commonnessUs: 0 })];

    expect(searchIds(foods, "peaches")[0]).toBe("Peach");
  });

  it("does not take the word after a preposition as the head word", () => {
    const foods = [buildFood("Tea with milk"), buildFood("Lactose-free milk (2%)")];

    expect(searchIds(foods, "milk")[0]).toBe("Lactose-free milk (2%)");
  });

  it("puts the start of a name above the start of a slightly more common food's alias", () => {
    const foods = [buildFood("Sausage", { aliases: ["banger"], commonnessUs: 4 }), buildFood("Banana bread")];

    expect(searchIds(foods, "ban")[0]).toBe("Banana bread");
  });

  it("puts a complete syllable above one that is still being composed", () => {
    expect(searchIds([buildFood("달걀"), buildFood("닭갈비")], "닭")[0]).toBe("닭갈비");
  });

  it.each([
    ["stew", "en", "Beef stew"],
    ["stew", "ko", "Kimchi stew"],
    ["찌개", "en", "Kimchi stew"],
  ] as const)("ranks %j in the language %s by local commonness", (query, language, expectedId) => {
    const foods = [
      buildFood("Beef stew", { nameKo: "고기찌개", commonnessUs: 4, commonnessKr: 1 }),
      buildFood("Kimchi stew", { nameKo: "김치찌개", commonnessUs: 1, commonnessKr: 4 }),
    ];

    expect(searchIds(foods, query, { language })[0]).toBe(expectedId);
  });

  it("orders equally common foods by report count", () => {
    const foods = [buildFood("Goat cheese", { reportCount: 10 }), buildFood("Swiss cheese", { reportCount: 500 })];

    expect(searchIds(foods, "cheese")[0]).toBe("Swiss cheese");
  });

  it("puts the shorter name first among equal scores", () => {
    expect(searchIds([buildFood("참치김치찌개"), buildFood("김치찌개")], "찌개")[0]).toBe("김치찌개");
  });

  it("puts a logged food above a more common one that matches equally well", () => {
    const foods = [
      buildFood("Fried rice", { commonnessUs: 5, commonnessKr: 5, reportCount: 9000 }),
      buildFood("Wild rice", { commonnessUs: 0, commonnessKr: 0 }),
    ];

    expect(searchIds(foods, "rice", { loggedFoodIds: new Set(["Wild rice"]) })[0]).toBe("Wild rice");
  });

  it("keeps a logged food below a clearly better match", () => {
    const foods = [buildFood("Peach pie", { commonnessUs: 5 }), buildFood("Peach", { commonnessUs: 0 })];

    expect(searchIds(foods, "peaches", { loggedFoodIds: new Set(["Peach pie"]) })[0]).toBe("Peach");
  });

  it("corrects no typo when the query matches as typed", () => {
    expect(searchIds([buildFood("Beef"), buildFood("Beer")], "beer")).toEqual(["Beer"]);
  });

  it("lists a food once when it matches in several ways", () => {
    expect(searchIds([buildFood("Doughnut", { aliases: ["donut"] })], "donut")).toEqual(["Doughnut"]);
  });

  it("returns the best foods up to the limit", () => {
    const foods = [buildFood("Rice pudding"), buildFood("Brown rice"), buildFood("Rice")];

    expect(searchIds(foods, "rice", { limit: 2 })).toEqual(["Rice", "Brown rice"]);
  });
});
