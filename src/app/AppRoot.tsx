import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import type { Services } from "@/shared/services";

import { RootProviders } from "./RootProviders";

const routes = require.context("../../app");

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <RootProviders services={services}>
      <ExpoRoot context={routes} />
    </RootProviders>
  );
}
