import { Camera, CameraView } from "expo-camera";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { CameraPreviewProps, CameraService } from "../types";

function CameraPreview({ ref, onReady, onUnavailable }: CameraPreviewProps): ReactNode {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraView.current?.takePictureAsync();
      if (!picture) throw new Error("takePictureAsync returned no picture");
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      facing="back"
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onUnavailable}
    />
  );
}

export const deviceCamera: CameraService = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
