import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../controls/Button";
import { MessageScreen } from "./MessageScreen";

export function NotFoundScreen({ subject }: { subject: "page" | "meal" }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen icon="compass-outline" title={t(`notFound.${subject}.title`)} body={t(`notFound.${subject}.body`)}>
      <Button icon="home-outline" label={t("common.goHome")} onPress={() => router.dismissTo("/")} />
    </MessageScreen>
  );
}
