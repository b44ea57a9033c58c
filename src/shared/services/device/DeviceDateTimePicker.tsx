import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfToday } from "date-fns/endOfToday";
import { useCalendars } from "expo-localization";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { useLanguage } from "../../lib/i18n";
import { Dialog, spacing } from "../../ui";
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

  useEffect(() => {
    openDialog();
    return () => {
      // `dismiss` rejects when the activity, and with it the dialog, is already destroyed.
      DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
    };
  }, [mode]);

  return null;
}

function IosPicker({ mode, initialDate, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [{ uses24hourClock }] = useCalendars();
  const [date, setDate] = useState(initialDate);

  // Both languages' locales have a 12-hour clock. The device's locale follows the 24-hour setting.
  const locale = mode === "time" && uses24hourClock ? undefined : language;

  return (
    <Dialog
      title={t(`dateTime.${mode}`)}
      confirmLabel={t("common.done")}
      onConfirm={() => onConfirm(date)}
      onCancel={onCancel}
    >
      <View style={styles.spinnerArea}>
        <NativeDateTimePicker
          mode={mode}
          display="spinner"
          locale={locale}
          value={date}
          maximumDate={getMaximumDate(mode)}
          onValueChange={(_event, changedDate) => setDate(changedDate)}
          style={styles.spinner}
        />
      </View>
    </Dialog>
  );
}

export const DeviceDateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  // The spinner sets its own width, which exceeds the dialog's content width on a small phone.
  spinnerArea: { alignItems: "center", marginHorizontal: -spacing.lg },
  spinner: { maxWidth: "100%" },
});
