import { Image } from "expo-image";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useDraft } from "@/entities/meal";
import { useCloseScreen } from "@/shared/lib/navigation";
import { runBestEffort } from "@/shared/lib/storage";
import { useServices } from "@/shared/services";
import { Button, FILL_ROW, Row, spacing } from "@/shared/ui";

/** Owns the file `temporaryUri`: it passes the file to the draft, or deletes it on a retake or on closing. */
export function PhotoReview({ temporaryUri, onRetake }: { temporaryUri: string; onRetake: () => void }): ReactNode {
  const { t } = useTranslation();
  const { photoStorage } = useServices();
  const closeScreen = useCloseScreen();
  const attachPhoto = useDraft(draft => draft.attachPhoto);
  const isAttached = useRef(false);

  useEffect(
    () => () => {
      if (!isAttached.current) runBestEffort(() => photoStorage.deleteTemporaryFile(temporaryUri));
    },
    [photoStorage, temporaryUri],
  );

  function acceptPhoto(): void {
    isAttached.current = true;
    void attachPhoto(temporaryUri);
  }

  return (
    <>
      <Image
        accessible
        accessibilityLabel={t("photo.label")}
        source={{ uri: temporaryUri }}
        cachePolicy="none"
        contentFit="contain"
        style={styles.photo}
      />
      <Row style={styles.actions}>
        <Button variant="secondary" icon="refresh" label={t("camera.retake")} style={FILL_ROW} onPress={onRetake} />
        <Button
          icon="checkmark"
          label={t("camera.use")}
          style={FILL_ROW}
          onPress={() => closeScreen({ commit: acceptPhoto })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  actions: { padding: spacing.lg },
});
