import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenHeader } from "@/shared/ui";

import { DisclaimerContent } from "./DisclaimerContent";

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("disclaimer.title")} />
      <DisclaimerContent />
    </Screen>
  );
}
