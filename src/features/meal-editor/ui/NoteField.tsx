import { useField } from "@tanstack/react-form";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { countExcessNoteCharacters, MAX_NOTE_LENGTH } from "@/entities/meal";
import { TextField } from "@/shared/ui";

import type { MealForm } from "../model/useMealForm";

export function NoteField({ form }: { form: MealForm }): ReactNode {
  const { t } = useTranslation();

  // `maxLength` would break Hangul composition and cut pasted text.
  function validateLength({ value }: { value: string }): string | undefined {
    const excess = countExcessNoteCharacters(value);
    return excess > 0 ? t("validation.noteLength", { max: MAX_NOTE_LENGTH, excess }) : undefined;
  }

  const field = useField({ form, name: "note", validators: { onMount: validateLength, onChange: validateLength } });

  return (
    <TextField
      multiline
      label={t("editor.note")}
      placeholder={t("editor.notePlaceholder")}
      value={field.state.value}
      error={field.state.meta.errors[0]}
      onChangeText={field.handleChange}
    />
  );
}
