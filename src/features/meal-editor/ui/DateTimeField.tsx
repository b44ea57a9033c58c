import { useField } from "@tanstack/react-form";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { isInFuture } from "@/entities/meal";
import { getTimestampDay, getWallClockDate, replaceTimestampPart, type Timestamp } from "@/shared/lib/dates";
import { useDateFormats } from "@/shared/lib/i18n";
import { type DateTimePickerProps, useServices } from "@/shared/services";
import { Chip, FieldError, Row } from "@/shared/ui";

import type { MealForm } from "../model/useMealForm";

const REVALIDATION_INTERVAL_MS = 15_000;

interface DateTimeFieldProps {
  form: MealForm;
  /** The time of the meal being edited, which stays valid even if the clock has since been set back. */
  savedEatenAt?: Timestamp;
}

export function DateTimeField({ form, savedEatenAt }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatClockTime } = useDateFormats();
  const { DateTimePicker } = useServices();
  const [pickerMode, setPickerMode] = useState<DateTimePickerProps["mode"] | null>(null);

  const validateTime = ({ value }: { value: Timestamp }): string | undefined =>
    value !== savedEatenAt && isInFuture(value) ? t("validation.futureTime") : undefined;
  const field = useField({ form, name: "eatenAt", validators: { onMount: validateTime, onChange: validateTime } });
  const eatenAt = field.state.value;
  const [error] = field.state.meta.errors;

  useEffect(() => {
    if (error === undefined) return undefined;
    // A future time becomes valid as the clock advances. Setting the value runs its validator again.
    const interval = setInterval(() => form.setFieldValue("eatenAt", eatenAt), REVALIDATION_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [eatenAt, error, form]);

  const dayText = formatRelativeDay(getTimestampDay(eatenAt));
  const timeText = formatClockTime(eatenAt);

  return (
    <>
      <Row>
        <Chip
          icon="calendar-outline"
          label={dayText}
          aria-label={`${t("dateTime.date")}: ${dayText}`}
          onPress={() => setPickerMode("date")}
        />
        <Chip
          icon="time-outline"
          label={timeText}
          aria-label={`${t("dateTime.time")}: ${timeText}`}
          onPress={() => setPickerMode("time")}
        />
      </Row>
      {error !== undefined && <FieldError message={error} />}
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          initialDate={getWallClockDate(eatenAt)}
          onConfirm={date => {
            setPickerMode(null);
            field.handleChange(replaceTimestampPart(eatenAt, pickerMode, date));
          }}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
