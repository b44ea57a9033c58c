import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { MealPhoto, useDraft } from "@/entities/meal";
import { useServices } from "@/shared/services";
import { AppText, Button, Card, Notice, radius, Row, spacing, useColors } from "@/shared/ui";

import type { PhotoSources } from "../model/usePhotoSources";

export function PhotoField({ sources }: { sources: PhotoSources }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { openSystemSettings } = useServices();
  const { error, isPending, openCamera, openLibrary, removePhoto } = sources;
  const photoUri = useDraft(draft => draft.photoUri);
  const buttonProps = { isCompact: true, variant: "secondary", style: styles.button } as const;

  return (
    <>
      {isPending && (
        <Card style={[styles.preview, styles.progress]}>
          <ActivityIndicator aria-hidden color={colors.accentFill} />
          <AppText role="status" size="label" color="secondaryText">
            {t("photo.processing")}
          </AppText>
        </Card>
      )}
      {!isPending && photoUri !== null && <MealPhoto photoUri={photoUri} variant="cover" style={styles.preview} />}
      <Row>
        <Button {...buttonProps} icon="camera-outline" label={t("photo.camera")} onPress={openCamera} />
        <Button {...buttonProps} icon="images-outline" label={t("photo.library")} onPress={openLibrary} />
        {(isPending || photoUri !== null) && (
          <Button
            {...buttonProps}
            icon="trash-outline"
            label={t("photo.remove")}
            aria-label={t("photo.removeLabel")}
            onPress={removePhoto}
          />
        )}
      </Row>
      {error === "failed" && <Notice tone="error" message={t("photo.failed")} />}
      {error && error !== "failed" && (
        <Notice
          message={t(`photo.${error}`)}
          action={{ label: t("photo.openSettings"), onPress: openSystemSettings }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 180, borderRadius: radius.lg },
  progress: { alignItems: "center", justifyContent: "center" },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
