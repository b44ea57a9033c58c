import { removeAmounts } from "../amounts";
import { splitWords } from "../normalize";

describe("removeAmounts", () => {
  it.each([
    ["1.5 tbsp honey", "honey"],
    ["½ cup oats", "oats"],
    ["12 fl oz cola", "cola"],
    ["half an avocado", "avocado"],
    ["two large eggs", "eggs"],
    ["glass of red wine", "red wine"],
    ["pizza slice", "pizza"],
    ["taco x2", "taco"],
    ["사과한개", "사과"],
    ["우유 한 잔", "우유"],
    ["밥 한 공기 반", "밥"],
    ["삼겹살 2인분", "삼겹살"],
    ["맥주 500cc", "맥주"],
  ])("reduces %j to %j", (query, expectedText) => {
    expect(removeAmounts(splitWords(query)).join(" ")).toBe(expectedText);
  });

  it.each(["pound cake", "burrito bowl", "cream of wheat", "2% milk", "호두 알", "육개장", "두부"])(
    "keeps %j",
    query => {
      const words = splitWords(query);

      expect(removeAmounts(words)).toEqual(words);
    },
  );
});
