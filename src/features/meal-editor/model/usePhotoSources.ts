import { router } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDraft } from "@/entities/meal";
import { useServices } from "@/shared/services";

type PhotoSourceError = "cameraDenied" | "libraryDenied" | "failed";

interface PhotoSources {
  error: PhotoSourceError | null;
  openCamera: () => void;
  openLibrary: () => void;
}

export function usePhotoSources(): PhotoSources {
  const { camera, pickLibraryPhoto } = useServices();
  const attachPhoto = useDraft(draft => draft.attachPhoto);
  const hasPhotoFailed = useDraft(draft => draft.hasPhotoFailed);
  const [error, setError] = useState<PhotoSourceError | null>(null);

  useEffect(() => {
    if (error !== "cameraDenied") return undefined;
    // The user may have granted the permission in the system settings.
    const subscription = AppState.addEventListener("change", async status => {
      if (status === "active" && (await camera.hasPermission())) setError(null);
    });
    return () => subscription.remove();
  }, [camera, error]);

  async function openCamera(): Promise<void> {
    if (await camera.requestPermission()) router.navigate("/camera");
    else setError("cameraDenied");
  }

  async function openLibrary(): Promise<void> {
    const result = await pickLibraryPhoto();
    if (result.status === "picked") await attachPhoto(result.uri);
    if (result.status === "denied") setError("libraryDenied");
  }

  function openSource(open: () => Promise<void>): void {
    setError(null);
    open().catch(() => setError("failed"));
  }

  return {
    error: error ?? (hasPhotoFailed ? "failed" : null),
    openCamera: () => openSource(openCamera),
    openLibrary: () => openSource(openLibrary),
  };
}
