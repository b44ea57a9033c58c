import type { ReactNode } from "react";

import { AppText } from "../content/AppText";
import { useAnnouncement } from "../useAnnouncement";

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" size="label" color="highText">
      {message}
    </AppText>
  );
}
