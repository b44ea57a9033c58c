import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { useServices } from "@/shared/services";

function Banner(): ReactNode {
  return useServices().adBanner.render();
}

/** Adds no view of its own, so an absent or failing banner leaves no gap. */
export function AdSlot(): ReactNode {
  return (
    <ErrorBoundary fallback={null}>
      <Banner />
    </ErrorBoundary>
  );
}
