import { useTranslation } from "react-i18next";

import { useLanguage } from "@/shared/lib/i18n";
import { formatAmount } from "@/shared/lib/numbers";
import { formatPortion, isPortionLabel } from "@/shared/lib/serving";

import type { ItemValues } from "../model/meal";

interface ItemText {
  formatItemName: (item: Pick<ItemValues, "name" | "nameKo">) => string;
  formatServing: (item: ItemValues) => string;
  formatCarbs: (carbsG: number) => string;
  formatKcal: (kcal: number) => string;
}

/** Formats items in the current language. */
export function useItemText(): ItemText {
  const { t } = useTranslation();
  const language = useLanguage();

  return {
    formatItemName: ({ name, nameKo }) => (language === "ko" && nameKo) || name,
    formatServing({ portion, grams, servingLabel }) {
      if (portion && isPortionLabel(portion.label)) return formatPortion(portion.label, portion.quantity, t);
      return portion || grams === null ? servingLabel : `${formatAmount(grams)} g`;
    },
    formatCarbs: carbsG => t("nutrient.carbsAmount", { amount: formatAmount(carbsG) }),
    formatKcal: kcal => `${formatAmount(kcal)}\u00A0kcal`,
  };
}
