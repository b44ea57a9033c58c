import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_GRAMS } from "@/entities/meal";
import { formatAmount } from "@/shared/lib/numbers";
import { FieldError } from "@/shared/ui";

import { MAX_SERVING_COUNT, type ServingError } from "../model/servingInput";

/** An empty field only disables Add: the user is about to type in it. */
export function isReportedError(error: ServingError | undefined): error is ServingError {
  return error !== undefined && error !== "numberRequired";
}

export function AmountError({ error }: { error: ServingError | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!isReportedError(error)) return null;
  const max = formatAmount(error === "servingCountRange" ? MAX_SERVING_COUNT : MAX_GRAMS);
  return <FieldError message={t(`validation.${error}`, { max })} />;
}
