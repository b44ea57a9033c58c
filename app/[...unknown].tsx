import type { ReactNode } from "react";

import { NotFoundScreen } from "@/shared/ui";

export default function UnknownRoute(): ReactNode {
  return <NotFoundScreen subject="page" />;
}
