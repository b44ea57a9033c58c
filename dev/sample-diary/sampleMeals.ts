export interface SampleMeal {
  time: string;
  /** The number of usual portions of each bundled food, by food id. */
  portionCounts: Record<string, number>;
  /** A bundled image module. */
  photo?: number;
  note?: { en: string; ko: string };
}

const FOOD = {
  almonds: "fndds-42101130",
  apple: "fndds-63101000",
  avocado: "fndds-63105010",
  banana: "fndds-63107010",
  bibimbap: "mfds-D101-018000000-0001",
  blueberries: "fndds-63203010",
  broccoli: "fndds-72201211",
  chickenBreast: "fndds-24122131",
  coffee: "fndds-92101000",
  cola: "fndds-92410310",
  friedEgg: "fndds-31105030",
  kimchi: "mfds-D315-670000000-0001",
  kimchiStew: "mfds-D306-266000000-0001",
  koreanRice: "rda-A013000A039a",
  lentilSoup: "fndds-41603010",
  oatmeal: "fndds-56203056",
  pizza: "fndds-58106225",
  salad: "fndds-75143000",
  salmon: "fndds-26137120",
  spinach: "mfds-D113-586000000-0001",
  toast: "fndds-51300110",
  turkeySandwich: "fndds-27540010",
  whiteRice: "fndds-56205008",
};

const oatmeal: SampleMeal = {
  time: "07:50",
  portionCounts: { [FOOD.oatmeal]: 1, [FOOD.blueberries]: 0.5, [FOOD.coffee]: 1 },
  photo: require("./photos/oatmeal.jpg"),
};
const eggs: SampleMeal = {
  time: "08:05",
  portionCounts: { [FOOD.friedEgg]: 2, [FOOD.toast]: 1, [FOOD.avocado]: 1 },
  photo: require("./photos/eggs-toast.jpg"),
};
const salmon: SampleMeal = {
  time: "12:30",
  portionCounts: { [FOOD.salmon]: 1, [FOOD.whiteRice]: 1, [FOOD.broccoli]: 1 },
  photo: require("./photos/salmon-rice.jpg"),
  note: { en: "Lunch at home. Walked afterwards.", ko: "집에서 점심. 먹고 나서 산책했다." },
};
const bibimbap: SampleMeal = {
  time: "12:15",
  portionCounts: { [FOOD.bibimbap]: 1, [FOOD.kimchi]: 1 },
  photo: require("./photos/bibimbap.jpg"),
};
const sandwich: SampleMeal = { time: "12:45", portionCounts: { [FOOD.turkeySandwich]: 1, [FOOD.lentilSoup]: 1 } };
const apple: SampleMeal = { time: "15:40", portionCounts: { [FOOD.apple]: 0.5, [FOOD.almonds]: 1 } };
const banana: SampleMeal = { time: "16:10", portionCounts: { [FOOD.banana]: 1 } };
const salad: SampleMeal = {
  time: "18:50",
  portionCounts: { [FOOD.chickenBreast]: 1, [FOOD.salad]: 2, [FOOD.avocado]: 1 },
  photo: require("./photos/chicken-salad.jpg"),
};
const stew: SampleMeal = {
  time: "19:10",
  portionCounts: { [FOOD.kimchiStew]: 1, [FOOD.koreanRice]: 1, [FOOD.spinach]: 1 },
  photo: require("./photos/kimchi-stew.jpg"),
};
const pizza: SampleMeal = {
  time: "19:30",
  portionCounts: { [FOOD.pizza]: 2, [FOOD.cola]: 1 },
  note: { en: "Movie night.", ko: "영화 보면서." },
};

export const SAMPLE_SNACKS = [apple, banana];

/** The meals of today, yesterday and so on; the list repeats. */
export const SAMPLE_DAYS: SampleMeal[][] = [
  [oatmeal, salmon, apple, salad],
  [eggs, sandwich, stew],
  [oatmeal, sandwich, apple, salad],
  [eggs, bibimbap, banana, stew],
  [],
  [oatmeal, salmon, stew],
  [eggs, bibimbap, salad],
  [eggs, sandwich, banana, pizza],
  [oatmeal, salmon, salad],
];
