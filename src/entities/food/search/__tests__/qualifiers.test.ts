import { buildFood, searchIds } from "./fixtures";

const ORDINARY_FOODS = [
  buildFood("Bread", { nameKo: "식빵" }),
  buildFood("Cola", { nameKo: "콜라" }),
  buildFood("Sugar", { nameKo: "설탕" }),
  buildFood("Coffee with sugar", { nameKo: "설탕 커피" }),
  buildFood("Sweet rice", { nameKo: "약식", aliases: ["약밥"] }),
  buildFood("Chicken taquito", { nameKo: "치킨 타키토" }),
];

describe("searchFoods with a carb qualifier", () => {
  it.each([
    "keto",
    "low carb",
    "low-carb",
    "sugar free",
    "no sugar",
    "zero",
    "diet",
    "unsweetened",
    "konjac",
    "cauliflower",
    "키토",
    "저탄수",
    "저당",
    "무설탕",
    "무가당",
    "제로",
    "곤약",
  ])("does not drop %j as an extra word", qualifier => {
    expect(searchIds(ORDINARY_FOODS, `${qualifier} bread`)).toEqual([]);
  });

  it.each(["키토식빵", "저탄수식빵", "콜라제로", "곤약밥", "무설탕커피"])("does not cut it from %j", query => {
    expect(searchIds(ORDINARY_FOODS, query)).toEqual([]);
  });

  it.each(["coffee no sugar", "coffee without sugar"])("returns no sweetened food for %j", query => {
    expect(searchIds(ORDINARY_FOODS, query)).toEqual([]);
  });

  it("does not correct it as a typing error", () => {
    expect(searchIds([buildFood("Hero sandwich")], "zero sandwich")).toEqual([]);
  });

  it.each([
    ["keto bread", "Low-carb bread"],
    ["sugar free cola", "Diet cola"],
    ["cola zero sugar", "Diet cola"],
    ["무설탕콜라", "제로 콜라"],
    ["저탄수 식빵", "키토식빵"],
  ])("for %j, returns only %j, which has a synonym", (query, name) => {
    expect(searchIds([...ORDINARY_FOODS, buildFood(name)], query)).toEqual([name]);
  });

  it.each(["keto braed", "homemade keto bread", "2 slices of keto bread"])(
    "still applies the fallbacks to the other words of %j",
    query => {
      expect(searchIds([...ORDINARY_FOODS, buildFood("Keto bread")], query)).toEqual(["Keto bread"]);
    },
  );

  it("requires every qualifier of the query", () => {
    expect(searchIds([buildFood("Sugar-free bread")], "sugar free keto bread")).toEqual([]);
  });

  it("does not read 타키토 as 키토", () => {
    expect(searchIds(ORDINARY_FOODS, "키토 치킨")).toEqual([]);
  });
});
