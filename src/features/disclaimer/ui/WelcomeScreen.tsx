import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePreferences } from "@/entities/preference";
import { Button, Screen, ScreenFooter, useAttemptWrite } from "@/shared/ui";

import { DisclaimerContent } from "./DisclaimerContent";

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { acceptDisclaimer } = usePreferences();
  const attemptWrite = useAttemptWrite();
  return (
    <Screen>
      <DisclaimerContent />
      <ScreenFooter>
        <Button label={t("disclaimer.accept")} onPress={() => attemptWrite(acceptDisclaimer)} />
      </ScreenFooter>
    </Screen>
  );
}
