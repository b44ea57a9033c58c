import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DiscardGuard } from "../../lib/navigation";
import { Dialog } from "./Dialog";

export function DiscardDialog({ guard }: { guard: DiscardGuard }): ReactNode {
  const { t } = useTranslation();
  if (!guard.isConfirming) return null;
  return (
    <Dialog
      isDestructive
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
