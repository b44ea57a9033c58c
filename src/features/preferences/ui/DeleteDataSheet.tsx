import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText, Button, Sheet, TextField, useAttemptWrite } from "@/shared/ui";

/** Either word is accepted in either language, since the keyboard may not match the app. */
const CONFIRMATION_WORDS = ["DELETE", "삭제"];

export function DeleteDataSheet({ onDelete }: { onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const attemptWrite = useAttemptWrite();
  const [text, setText] = useState("");
  const isConfirmed = CONFIRMATION_WORDS.includes(text.normalize("NFKC").trim().toUpperCase());

  return (
    <Sheet
      title={t("deleteData.title")}
      footer={
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t("deleteData.confirm")}
          disabled={!isConfirmed}
          onPress={() => attemptWrite(onDelete)}
        />
      }
    >
      <AppText color="secondaryText">{t("deleteData.warning")}</AppText>
      <TextField
        label={t("deleteData.inputLabel")}
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
      />
    </Sheet>
  );
}
