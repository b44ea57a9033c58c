import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { type CameraHandle, useServices } from "@/shared/services";
import {
  AppText,
  defineStyleSheet,
  playSelectionHaptic,
  radius,
  spacing,
  Touchable,
  useColors,
  useShowToast,
  useSingleTap,
} from "@/shared/ui";

interface ViewfinderProps {
  onCapture: (temporaryUri: string) => void;
  onUnavailable: () => void;
}

export function Viewfinder({ onCapture, onUnavailable }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyleSheet();
  const showToast = useShowToast();
  const { camera, photoStorage } = useServices();
  const cameraHandle = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "capturing">("starting");

  async function takePhoto(): Promise<void> {
    if (!cameraHandle.current) return;
    playSelectionHaptic();
    setStatus("capturing");
    try {
      const temporaryUri = await cameraHandle.current.takePhoto();
      // The handle is null if the screen closed in the meantime.
      if (cameraHandle.current) onCapture(temporaryUri);
      else photoStorage.deleteTemporaryFile(temporaryUri);
    } catch {
      if (cameraHandle.current) showToast(t("camera.captureFailed"), "error");
      setStatus("ready");
    }
  }

  const handleShutterPress = useSingleTap<void>(takePhoto);

  return (
    <>
      <View style={styles.preview}>
        <camera.Preview ref={cameraHandle} onReady={() => setStatus("ready")} onUnavailable={onUnavailable} />
        {status === "starting" && (
          <>
            <ActivityIndicator aria-hidden color={colors.mediaText} />
            <AppText role="status" size="label" color="mediaText">
              {t("camera.starting")}
            </AppText>
          </>
        )}
      </View>
      <Touchable
        aria-label={t("camera.shutter")}
        disabled={status !== "ready"}
        style={[styles.shutter, status !== "ready" && styles.disabled]}
        onPress={handleShutterPress}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
    </>
  );
}

const useStyleSheet = defineStyleSheet(colors => ({
  preview: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, overflow: "hidden" },
  shutter: {
    alignSelf: "center",
    marginVertical: spacing.lg,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.mediaText,
  },
  shutterCenter: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: colors.mediaText },
  disabled: { opacity: 0.4 },
}));
