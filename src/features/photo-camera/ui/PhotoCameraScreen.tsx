import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/shared/services";
import { Button, EmptyState, MediaScreen, Screen, ScreenHeader, ScrollContent } from "@/shared/ui";

import { useCameraPermission } from "../model/useCameraPermission";
import { PhotoReview } from "./PhotoReview";
import { Viewfinder } from "./Viewfinder";

export function PhotoCameraScreen(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isGranted = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [temporaryUri, setTemporaryUri] = useState<string | null>(null);

  if (isGranted === false || isUnavailable) {
    return (
      <Screen>
        <ScreenHeader exit="close" title={t("photo.camera")} />
        <ScrollContent>
          {isGranted ? (
            <EmptyState
              icon="videocam-off-outline"
              title={t("camera.unavailableTitle")}
              body={t("camera.unavailableBody")}
            >
              <Button label={t("camera.retry")} onPress={() => setIsUnavailable(false)} />
            </EmptyState>
          ) : (
            <EmptyState icon="camera-outline" title={t("camera.deniedTitle")} body={t("photo.cameraDenied")}>
              <Button label={t("photo.openSettings")} onPress={openSystemSettings} />
            </EmptyState>
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <MediaScreen title={t("photo.camera")}>
      {temporaryUri ? (
        <PhotoReview temporaryUri={temporaryUri} onRetake={() => setTemporaryUri(null)} />
      ) : (
        isGranted && <Viewfinder onCapture={setTemporaryUri} onUnavailable={() => setIsUnavailable(true)} />
      )}
    </MediaScreen>
  );
}
