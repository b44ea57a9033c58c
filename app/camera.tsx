import type { ReactNode } from "react";

import { RequireDraft } from "@/app/RequireDraft";
import { PhotoCameraScreen } from "@/features/photo-camera";

export default function CameraRoute(): ReactNode {
  return (
    <RequireDraft>
      <PhotoCameraScreen />
    </RequireDraft>
  );
}
