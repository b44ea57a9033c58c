import { listTypingStates } from "@test/typing";
import { buildSearchKeys, searchFoods } from "..";
import foodTable from "../../../../../assets/data/foods.json";
import type { Food } from "../../model/food";

const FOODS = foodTable as Food[];
const COMMON_FOODS = FOODS.filter(food => food.commonnessUs >= 4 || food.commonnessKr >= 4);

function searchTable(query: string, foods = FOODS): Food[] {
  return searchFoods(foods, query, { language: "en", loggedFoodIds: new Set(), limit: 10 }).foods;
}

/** Measures the work of a search in a way that does not depend on the machine's speed. */
function countKeyReadsPerFood(query: string): number {
  let readCount = 0;
  const foods = FOODS.map(food =>
    Object.defineProperty({ ...food }, "searchKeys", {
      get: () => {
        readCount += 1;
        return food.searchKeys;
      },
    }),
  );
  searchTable(query, foods);
  return readCount / FOODS.length;
}

describe("searchFoods over the bundled table", () => {
  it("uses keys that are up to date with the names and aliases", () => {
    const expectedKeys = FOODS.map(food => buildSearchKeys([food.nameEn, food.nameKo], food.aliases));

    expect(FOODS.map(food => food.searchKeys)).toEqual(expectedKeys);
  });

  it.each([
    ["peach", /^Peach$/],
    ["peaches", /^Peach$/],
    ["rice", /^Cooked white rice$/],
    ["bread rye", /^Rye bread$/],
    ["corn bread", /^Cornbread$/],
    ["creme", /cr[eè]me/i],
    ["crepe (", /^Crepe$/],
    ["tortila", /tortilla$/i],
    ["cantelope", /^Cantaloupe$/],
    ["aubergine", /eggplant$/i],
    ["pbj", /^Peanut butter and jelly sandwich$/],
    ["3 pancakes", /^Pancake$/],
    ["2% milk", /^Reduced-fat milk/],
    ["homemade lasagna", /^Lasagna$/],
  ])("for %j, ranks an English name matching %s first", (query, expectedName) => {
    expect(searchTable(query)[0]?.nameEn).toMatch(expectedName);
  });

  it.each([
    ["밥", /^쌀밥$/],
    ["쇠고기", /소고기$/],
    ["비냉", /^비빔냉면$/],
    ["만두 5개", /만두$/],
    ["감자 삶은거", /^삶은 감자$/],
    ["고구마 찐 것 2개", /^찐 고구마$/],
    ["치즈버거 2개", /^치즈버거$/],
    ["찌개", /찌개$/],
    ["감", /^단?감$/],
  ])("for %j, ranks a Korean name matching %s first", (query, expectedName) => {
    expect(searchTable(query)[0]?.nameKo).toMatch(expectedName);
  });

  it.each(["부대 찌개", "부대찌게", "ㅂㄷㅉㄱ", "붇", "부대ㅉ", "부대찍"])("ranks 부대찌개 first for %j", query => {
    expect(searchTable(query)[0]?.nameKo).toBe("부대찌개");
  });

  it.each(["nameEn", "nameKo"] as const)("puts each common food first for its own %s", nameField => {
    const missedFoods = COMMON_FOODS.filter(food => searchTable(food[nameField])[0] !== food);

    expect(missedFoods.map(food => food[nameField])).toEqual([]);
  });

  it("has results at every keystroke of the Korean staples' names", () => {
    const states = FOODS.filter(food => food.commonnessKr === 5).flatMap(food => listTypingStates(food.nameKo));

    expect(states.filter(state => searchTable(state).length === 0)).toEqual([]);
  });

  it.each(["xyzzy", "asdf", "qwerty", "zzzz", "hello world", "ㅁㄴㅇㄹ", "뷁", "가나다라", "자동차", "없는음식"])(
    "returns nothing for %j",
    query => {
      expect(searchTable(query)).toEqual([]);
    },
  );

  it.each(["chikn rise and beens ", "a", "김치찌개된장국", "맛있는 김치 찌게 "])(
    "scans the table only a few times for 500 pasted characters of %j",
    text => {
      expect(countKeyReadsPerFood("".padEnd(500, text))).toBeLessThan(10);
    },
  );
});
