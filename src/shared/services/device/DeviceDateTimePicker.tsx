import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfToday } from "date-fns/endOfToday";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { useLanguage } from "../../lib/i18n";
import { Dialog } from "../../ui";
import type { DateTimePickerProps } from "../types";

/** The time has no limit, so that it can be set before the day; the form reports a time in the future. */
function getMaximumDate(mode: DateTimePickerProps["mode"]): Date | undefined {
  return mode === "date" ? endOfToday() : undefined;
}

function AndroidPicker({ mode, initialDate, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      maximumDate: getMaximumDate(mode),
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => openDialog(), []);

  return null;
}

function IosPicker({ mode, initialDate, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [date, setDate] = useState(initialDate);

  return (
    <Dialog
      title={t(`dateTime.${mode}`)}
      confirmLabel={t("common.done")}
      onConfirm={() => onConfirm(date)}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        locale={language}
        value={date}
        maximumDate={getMaximumDate(mode)}
        onValueChange={(_event, changedDate) => setDate(changedDate)}
        style={styles.spinner}
      />
    </Dialog>
  );
}

export const DeviceDateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
});
