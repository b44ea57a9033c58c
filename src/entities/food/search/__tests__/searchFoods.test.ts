import * as fc from "fast-check";

import { buildFood, searchIds } from "./fixtures";

const FOODS = [
  buildFood("Peach pie", { nameKo: "복숭아 파이" }),
  buildFood("Peach", { nameKo: "복숭아" }),
  buildFood("Strawberry", { nameKo: "딸기" }),
  buildFood("Blueberries", { nameKo: "블루베리" }),
  buildFood("Apple", { nameKo: "사과" }),
  buildFood("Potato", { nameKo: "감자" }),
  buildFood("Persimmon", { nameKo: "단감" }),
  buildFood("Broccoli", { nameKo: "브로콜리" }),
  buildFood("Eggplant", { nameKo: "가지" }),
  buildFood("Cookie", { nameKo: "쿠키" }),
  buildFood("Rye bread", { nameKo: "호밀빵" }),
  buildFood("White bread", { nameKo: "식빵", aliases: ["bread"] }),
  buildFood("Cornbread", { nameKo: "옥수수빵" }),
  buildFood("Bagel", { nameKo: "베이글" }),
  buildFood("Cream cheese", { nameKo: "크림치즈" }),
  buildFood("Crème brûlée", { nameKo: "크렘 브륄레" }),
  buildFood("Crepe (plain)", { nameKo: "크레페" }),
  buildFood("Mom's stew"),
  buildFood("Tortilla", { nameKo: "토르티야" }),
  buildFood("Pancake", { nameKo: "팬케이크" }),
  buildFood("Lasagna", { nameKo: "라자냐" }),
  buildFood("Oats", { nameKo: "귀리" }),
  buildFood("Mac and cheese", { nameKo: "맥앤치즈" }),
  buildFood("Crunchy peanut butter", { nameKo: "땅콩버터" }),
  buildFood("Jelly sandwich", { aliases: ["pbj"] }),
  buildFood("Whole milk", { nameKo: "우유", aliases: ["milk"] }),
  buildFood("Reduced-fat milk (2%)", { nameKo: "저지방 우유" }),
  buildFood("Upside-down cake"),
  buildFood("Lemon-lime soda", { aliases: ["7 Up"] }),
  buildFood("Cooked rice", { nameKo: "쌀밥", aliases: ["rice", "밥"] }),
  buildFood("Army stew", { nameKo: "부대찌개", aliases: ["budae jjigae"] }),
  buildFood("Tuna kimchi stew", { nameKo: "참치김치찌개" }),
  buildFood("Beef soup", { nameKo: "소고기국" }),
  buildFood("Spicy cold noodles", { nameKo: "비빔냉면", aliases: ["비냉"] }),
  buildFood("Dumpling", { nameKo: "만두" }),
  buildFood("Boiled egg", { nameKo: "삶은 달걀" }),
  buildFood("Snack", { nameKo: "과자" }),
  buildFood("Pork cutlet", { nameKo: "돈가스" }),
];

const FIRST_RESULTS_BY_KIND: Record<string, [query: string, expectedId: string][]> = {
  "plural and singular": [
    ["peaches", "Peach"],
    ["strawberries", "Strawberry"],
    ["cookies", "Cookie"],
    ["potatoes", "Potato"],
    ["blueberry", "Blueberries"],
  ],
  "word order": [
    ["bread rye", "Rye bread"],
    ["달걀 삶은", "Boiled egg"],
  ],
  "missing or extra spaces": [
    ["corn bread", "Cornbread"],
    ["ryebread", "Rye bread"],
    ["peanutbutter", "Crunchy peanut butter"],
    ["  peach  ", "Peach"],
    ["부대 찌개", "Army stew"],
    ["삶은달걀", "Boiled egg"],
    ["참치찌개", "Tuna kimchi stew"],
  ],
  "case, accents and punctuation": [
    ["PEACH", "Peach"],
    ["creme", "Crème brûlée"],
    ["crêpe", "Crepe (plain)"],
    ["crepe (", "Crepe (plain)"],
    ["mom’s", "Mom's stew"],
    ["moms", "Mom's stew"],
  ],
  "stop words": [
    ["mac & cheese", "Mac and cheese"],
    ["mac 'n' cheese", "Mac and cheese"],
    ["mac cheese", "Mac and cheese"],
  ],
  "other Unicode forms": [
    ["부대찌개".normalize("NFD"), "Army stew"],
    ["\u1107\u1103\u110d\u1100", "Army stew"],
    ["ｐｅａｃｈ　ｐｉｅ", "Peach pie"],
  ],
  "incomplete words": [
    ["lasa", "Lasagna"],
    ["spi noo", "Spicy cold noodles"],
    ["plant", "Eggplant"],
  ],
  "one typing error": [
    ["tortila", "Tortilla"],
    ["torttilla", "Tortilla"],
    ["tortolla", "Tortilla"],
    ["rortilla", "Tortilla"],
    ["trotilla", "Tortilla"],
    ["toritlla", "Tortilla"],
    ["tortilal", "Tortilla"],
    ["tortilas", "Tortilla"],
    ["brocolli", "Broccoli"],
    ["rye bred", "Rye bread"],
    ["lazag", "Lasagna"],
    ["부대찌게", "Army stew"],
    ["비빕냉면", "Spicy cold noodles"],
  ],
  "synonyms and abbreviations": [
    ["aubergine", "Eggplant"],
    ["aubergines", "Eggplant"],
    ["쇠고기", "Beef soup"],
    ["삶은 계란", "Boiled egg"],
    ["budae jjigae", "Army stew"],
    ["pbj", "Jelly sandwich"],
    ["비냉", "Spicy cold noodles"],
  ],
  "an amount": [
    ["3 pancakes", "Pancake"],
    ["150g rice", "Cooked rice"],
    ["2 slices of bread", "White bread"],
    ["1/2 cup oats", "Oats"],
    ["2 tortilas", "Tortilla"],
    ["만두 5개", "Dumpling"],
    ["밥 반공기", "Cooked rice"],
    ["사과 한개", "Apple"],
  ],
  "a number that belongs to the name": [
    ["2% milk", "Reduced-fat milk (2%)"],
    ["2 percent milk", "Reduced-fat milk (2%)"],
    ["1 cup 2% milk", "Reduced-fat milk (2%)"],
    ["7up", "Lemon-lime soda"],
  ],
  "Korean compounds and initial consonants": [
    ["냉면", "Spicy cold noodles"],
    ["김치", "Tuna kimchi stew"],
    ["감", "Persimmon"],
    ["ㅂㄷㅉㄱ", "Army stew"],
    ["ㅄㅇ", "Peach"],
    ["ㄱㅊㅉ", "Tuna kimchi stew"],
    ["부대ㅉㄱ", "Army stew"],
  ],
  "an extra word": [
    ["homemade lasagna", "Lasagna"],
    ["homemade las", "Lasagna"],
    ["fresh strawberries", "Strawberry"],
    ["fresh organic strawberries", "Strawberry"],
    ["apple lasagna", "Lasagna"],
    ["bagel with cream cheese", "Bagel"],
    ["엄마표 부대찌개", "Army stew"],
    ["수제돈까스", "Pork cutlet"],
  ],
};

describe.each(Object.entries(FIRST_RESULTS_BY_KIND))("searchFoods with %s", (_, cases) => {
  it.each(cases)("for %j, ranks %s first", (query, expectedId) => {
    expect(searchIds(FOODS, query)[0]).toBe(expectedId);
  });
});

describe("searchFoods during Hangul composition", () => {
  it.each(["ㅂ", "부", "붇", "부대", "부대ㅉ", "부대찌", "부대찍"])("keeps 부대찌개 at the two-set state %s", query => {
    expect(searchIds(FOODS, query)).toContain("Army stew");
  });

  it.each(["붇ㆍ", "붇ᆢ", "부디", "부다", "부댖", "부댗", "부대찌기", "부대찌가"])(
    "keeps 부대찌개 at the Cheonjiin state %s",
    query => {
      expect(searchIds(FOODS, query)).toContain("Army stew");
    },
  );

  it.each([
    ["닭", "Boiled egg"],
    ["살", "Boiled egg"],
    ["고", "Snack"],
    ["사고", "Apple"],
  ])("splits compound finals and vowels, so %s finds %s", (query, expectedId) => {
    expect(searchIds(FOODS, query)).toContain(expectedId);
  });

  it.each(["사과 ㅎ", "사과 한", "사과 한ㄱ", "사괗", "사과한ㄱ"])("keeps 사과 at the incomplete amount %s", query => {
    expect(searchIds(FOODS, query)).toContain("Apple");
  });
});

describe("searchFoods without a match", () => {
  it.each(["", "   ", "(", "ㆍ", "xyzzy", "asdf qwer", "12345", "150g", "ㅏ", "ㅁㄴㅇㄹ", "뷁", "컴퓨터", "자신감"])(
    "returns nothing for %j",
    query => {
      expect(searchIds(FOODS, query)).toEqual([]);
    },
  );

  it("returns nothing from an empty table", () => {
    expect(searchIds([], "peach")).toEqual([]);
  });

  it("does not read the number of a matched name as an amount", () => {
    expect(searchIds(FOODS, "7up")).not.toContain("Upside-down cake");
  });

  it.each([
    ["소금빵", "소금 땅콩"],
    ["halva", "Half and half"],
  ])("does not correct %j to a prefix that spans two words of %j", (query, name) => {
    expect(searchIds([buildFood(name)], query)).toEqual([]);
  });

  it.each([
    ["알룰로스", "추로스"],
    ["소금빵", "앙금빵"],
  ])("does not match %j to %j, which only ends alike", (query, name) => {
    expect(searchIds([buildFood(name)], query)).toEqual([]);
  });

  it.each(["감자빵", "가지밥"])("does not cut the starch from the end of %j", query => {
    expect(searchIds(FOODS, query)).toEqual([]);
  });

  it("accepts any sequence of jamo and syllables", () => {
    const unit = fc.constantFrom(..."ㄱㄸㄹㅂㅉㄳㅏㅗㅜㅣㅘㆍ부대찌과귀닭쾯 ");
    const property = fc.property(fc.string({ unit, maxLength: 6 }), query => {
      expect(() => searchIds(FOODS, query)).not.toThrow();
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe("searchFoods over custom foods", () => {
  it.each(["123", "🍕", "☕️", "👩🏽‍🍳", "???", "2 cups", "and", "ㅋㅋ", "ㅠㅠ", "寿司", "борщ", "A|B", "very ".repeat(30)])(
    "finds the name %j when it is typed",
    name => {
      expect(searchIds([...FOODS, buildFood(name)], name)[0]).toBe(name);
    },
  );

  it("finds a name by its emoji", () => {
    expect(searchIds([...FOODS, buildFood("Friday🍕")], "🍕")).toEqual(["Friday🍕"]);
  });

  it.each(["grapheme", "grapheme-ascii", "binary"] as const)("finds any name made of %s characters", unit => {
    const names = fc.string({ unit }).filter(name => name.trim() !== "");
    const property = fc.property(names, name => {
      expect(searchIds([buildFood(name)], name)).toEqual([name]);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
