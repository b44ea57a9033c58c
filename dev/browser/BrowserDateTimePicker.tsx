import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { DateTimePickerProps } from "@/shared/services";
import { Dialog, radius, spacing, useColors } from "@/shared/ui";

const INPUT_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker({ mode, initialDate, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState(format(initialDate, INPUT_PATTERNS[mode]));
  const date = parse(text, INPUT_PATTERNS[mode], initialDate);

  return (
    <Dialog
      title={t(`dateTime.${mode}`)}
      confirmLabel={t("common.done")}
      onConfirm={() => onConfirm(isValid(date) ? date : initialDate)}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={t(`dateTime.${mode}`)}
        value={text}
        style={{
          padding: spacing.md,
          border: "none",
          borderRadius: radius.md,
          font: "18px Roboto, system-ui, sans-serif",
          color: colors.text,
          background: colors.control,
          colorScheme: "light dark",
        }}
        onChange={event => setText(event.target.value)}
      />
    </Dialog>
  );
}
