import type { TFunction } from "i18next";

import type { PortionLabel } from "./portion";
import { formatQuantity, getQuantityValue, type Quantity } from "./quantity";

/** Returns text such as "2 slices", "½ cup" or "½공기". */
export function formatPortion(label: PortionLabel, quantity: Quantity, t: TFunction): string {
  // Rounding up makes a fraction of one portion singular ("½ cup") and "1½ cups" plural.
  return t(`portion.${label}`, { amount: formatQuantity(quantity), count: Math.ceil(getQuantityValue(quantity)) });
}
