import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { useDraft } from "@/entities/meal";
import { useServices } from "@/shared/services";

type PhotoSourceError = "cameraDenied" | "libraryDenied" | "failed";

export interface PhotoSources {
  error: PhotoSourceError | null;
  /** True until a picked photo is stored. The library can deliver it long after its picker closes, as from iCloud. */
  isPending: boolean;
  openCamera: () => void;
  openLibrary: () => void;
  removePhoto: () => void;
}

export function usePhotoSources(): PhotoSources {
  const { camera, photoStorage, pickLibraryPhoto } = useServices();
  const attachPhoto = useDraft(draft => draft.attachPhoto);
  const removeDraftPhoto = useDraft(draft => draft.removePhoto);
  const isProcessing = useDraft(draft => draft.pendingPhotoUri !== null);
  const hasPhotoFailed = useDraft(draft => draft.hasPhotoFailed);
  const activeRequest = useRef<AbortController | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState<PhotoSourceError | null>(null);

  useEffect(() => () => activeRequest.current?.abort(), []);

  useEffect(() => {
    if (error !== "cameraDenied") return undefined;
    // The user may have granted the permission in the system settings.
    const subscription = AppState.addEventListener("change", async status => {
      if (status === "active" && (await camera.hasPermission().catch(() => false))) setError(null);
    });
    return () => subscription.remove();
  }, [camera, error]);

  async function requestCamera(signal: AbortSignal): Promise<void> {
    const isGranted = await camera.requestPermission();
    if (signal.aborted) return;
    if (isGranted) router.navigate("/camera");
    else setError("cameraDenied");
  }

  async function requestLibraryPhoto(signal: AbortSignal): Promise<void> {
    setIsPicking(true);
    const result = await pickLibraryPhoto();
    if (result.status === "denied") setError("libraryDenied");
    if (result.status !== "picked") return;
    if (signal.aborted) photoStorage.deleteTemporaryFile(result.uri);
    else void attachPhoto(result.uri);
  }

  function endRequest(): void {
    activeRequest.current?.abort();
    activeRequest.current = null;
    setIsPicking(false);
  }

  /** Runs one request at a time. Removing the photo or leaving the editor aborts it. */
  async function runRequest(request: (signal: AbortSignal) => Promise<void>): Promise<void> {
    if (activeRequest.current) return;
    activeRequest.current = new AbortController();
    const { signal } = activeRequest.current;
    setError(null);
    try {
      await request(signal);
    } catch {
      if (!signal.aborted) setError("failed");
    }
    if (!signal.aborted) endRequest();
  }

  return {
    error: error ?? (hasPhotoFailed && !isPicking ? "failed" : null),
    isPending: isPicking || isProcessing,
    openCamera: () => void runRequest(requestCamera),
    openLibrary: () => void runRequest(requestLibraryPhoto),
    removePhoto() {
      endRequest();
      removeDraftPhoto();
    },
  };
}
