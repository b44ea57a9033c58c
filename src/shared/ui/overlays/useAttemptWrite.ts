import { useTranslation } from "react-i18next";

import { useShowToast } from "./ToastProvider";

/** Returns a function that runs a storage write. It returns false, with a toast, if the write throws. */
export function useAttemptWrite(): (write: () => void) => boolean {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return write => {
    try {
      write();
      return true;
    } catch {
      showToast(t("common.writeFailed"), "error");
      return false;
    }
  };
}
