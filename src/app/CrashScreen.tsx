import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, MessageScreen } from "@/shared/ui";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen icon="construct-outline" title={t("crash.title")} body={t("crash.body")}>
      <Button icon="home-outline" label={t("common.goHome")} onPress={retry} />
    </MessageScreen>
  );
}
