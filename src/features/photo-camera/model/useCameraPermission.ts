import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/shared/services";

/** Returns null until the permission is known, and checks it again when the app returns from the system settings. */
export function useCameraPermission(): boolean | null {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    const checkPermission = (): void => void camera.hasPermission().then(setIsGranted, () => setIsGranted(false));
    checkPermission();
    const subscription = AppState.addEventListener("change", checkPermission);
    return () => subscription.remove();
  }, [camera]);

  return isGranted;
}
