import { useTranslation } from "react-i18next";

import { useShowToast } from "./ToastProvider";

/** Returns a function that runs a storage write and, if it throws, tells the user. */
export function useAttemptWrite(): (write: () => void) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return write => {
    try {
      write();
    } catch {
      showToast(t("common.writeFailed"), "error");
    }
  };
}
