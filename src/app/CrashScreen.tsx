import { type ErrorBoundaryProps, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, MessageScreen } from "@/shared/ui";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  function openHome(): void {
    // Alone, `retry` would reopen the link that launched the app, which may be the screen that crashed.
    router.replace("/");
    void retry();
  }

  return (
    <MessageScreen icon="construct-outline" title={t("crash.title")} body={t("crash.body")}>
      <Button icon="home-outline" label={t("common.goHome")} onPress={openHome} />
    </MessageScreen>
  );
}
