function buildAlternation(...wordLists: string[]): string {
  return `(?:${wordLists.join(" ").split(" ").join("|")})`;
}

const NUMBER = buildAlternation(
  "\\d+ x a an one two three four five six seven eight nine ten twelve dozen half quarter couple few some",
);
const SIZE = buildAlternation("small medium large big");
const ENGLISH_UNIT = buildAlternation(
  "g gram kg oz ounce lb pound ml cc l liter litre pint cup tbsp tablespoon tsp teaspoon spoon spoonful",
  "slice piece pc serving portion bowl plate glass mug can bottle shot scoop handful pack packet bag box",
  "carton container stick strip clove",
);
const KOREAN_NUMBER = buildAlternation("한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 반 한두 두세 몇 일");
const KOREAN_UNIT = buildAlternation(
  "개 공기 그릇 접시 인분 잔 컵 병 캔 팩 봉 봉지 조각 쪽 장 줄 알 마리 토막 모 판 통 줌 점 입 송이 꼬치 스쿱",
  "큰술 작은술 숟가락 숟갈 스푼 그램 그람 킬로 리터 밀리",
);
const UNIT = `(?:(?:fl )?${ENGLISH_UNIT}(?:e?s)?|${KOREAN_UNIT})`;

/** Each pattern reads words that are joined and surrounded by single spaces. */
const AMOUNT_PATTERNS = [
  // "밥 반공기", "사과 한 개", "사과한개", "밥 한 공기 반"
  `(?: ${KOREAN_NUMBER} |${KOREAN_NUMBER})${KOREAN_UNIT}(?: ?반)?`,
  // "3 pancakes", "1/2 cup oats", "2 large slices of bread", "만두 5개"
  `(?: ${NUMBER})+(?: ${SIZE})?(?: ${UNIT})?(?: of)?`,
  // "glass of milk"
  `(?: ${SIZE})? ${UNIT} of`,
  // "pepperoni pizza slice"
  " (?:slice|piece|serving)s?(?= $)",
];
/** A percentage describes the food ("2% milk") and is not an amount. */
const AMOUNT = new RegExp(`(?:${AMOUNT_PATTERNS.join("|")})(?= (?!%))`, "g");

/** Removes numbers and their units from normalized `words`. */
export function removeAmounts(words: string[]): string[] {
  return ` ${words.join(" ")} `.replace(AMOUNT, "").split(" ").filter(Boolean);
}
