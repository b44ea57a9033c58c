import { hasHangul } from "./hangul";
import { CARB_QUALIFIERS } from "./qualifiers";

/**
 * Words that are interchangeable inside any name, such as 계란 and 달걀 in 계란말이 and 달걀찜.
 * Another name for one food belongs in that food's aliases instead.
 */
const SYNONYM_GROUPS = [
  ["%", "percent"],
  ["barbecue", "barbeque", "bbq"],
  ["beet", "beetroot"],
  ["chickpea", "garbanzo"],
  ["chili", "chilli", "chile"],
  ["chocolate", "choc"],
  ["doughnut", "donut"],
  ["eggplant", "aubergine"],
  ["ground", "minced"],
  ["nonfat", "non fat", "fat free", "skim", "skimmed"],
  ["omelet", "omelette"],
  ["peanut butter", "pb"],
  ["roasted", "roast"],
  ["shrimp", "prawn"],
  ["stir fried", "stir fry"],
  ["vegetable", "veggie"],
  ["whole wheat", "wholemeal"],
  ["yogurt", "yoghurt"],
  ["zucchini", "courgette"],
  ["소고기", "쇠고기"],
  ["달걀", "계란"],
  ["돼지고기", "돈육"],
  ["가스", "까스", "카츠"],
  ["짜장", "자장"],
  ["프라이", "후라이"],
  ["케이크", "케익", "케잌"],
  ["주스", "쥬스"],
  ["수프", "스프"],
  ["소시지", "소세지"],
  ["요거트", "요구르트"],
  ["초콜릿", "초콜렛", "초코"],
  ["도넛", "도너츠", "도나쓰"],
  ["카레", "커리"],
  ["바비큐", "바베큐"],
  ["라테", "라떼"],
  ["주꾸미", "쭈꾸미"],
  ["모둠", "모듬"],
  ["메밀", "모밀"],
  ...CARB_QUALIFIERS.flatMap(({ english, korean }) => [english, korean]),
];

/** An English synonym is a whole word, singular or plural; a Korean one may be part of a compound. */
const REPLACEMENTS = SYNONYM_GROUPS.flatMap(group =>
  group.some(hasHangul) ? [group] : [group.map(word => ` ${word} `), group.map(word => ` ${word}s `)],
).flatMap(group => group.map(source => ({ source, targets: group.filter(target => target !== source) })));

/** Returns each variant of normalized `words` in which one word is replaced by a synonym. */
export function listSynonymVariants(words: string[]): string[][] {
  const text = ` ${words.join(" ")} `;
  return REPLACEMENTS.filter(({ source }) => text.includes(source)).flatMap(({ source, targets }) =>
    targets.map(target => text.replace(source, target).trim().split(" ")),
  );
}
