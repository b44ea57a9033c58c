import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/shared/ui";

import type { DiaryDay } from "../model/totals";

export function UnreadableNotice({ days }: { days: DiaryDay[] }): ReactNode {
  const { t } = useTranslation();
  const count = days.reduce((sum, day) => sum + day.unreadableCount, 0);
  return count > 0 ? <Notice tone="error" message={t("meal.unreadable", { count })} /> : null;
}
