import { DIARY_SEQUENCES } from "./diary";
import { EDITOR_SEQUENCES } from "./editor";
import { FAILURE_SEQUENCES } from "./failures";
import { FOOD_SEQUENCES } from "./foods";
import { SETTINGS_SEQUENCES } from "./settings";
import { WORST_CASE_SEQUENCES } from "./worstCase";

export const SEQUENCES = [
  ...DIARY_SEQUENCES,
  ...EDITOR_SEQUENCES,
  ...FOOD_SEQUENCES,
  ...SETTINGS_SEQUENCES,
  ...WORST_CASE_SEQUENCES,
  ...FAILURE_SEQUENCES,
];
