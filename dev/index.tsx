import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { type ReactNode, Suspense, use } from "react";

import { AppRoot } from "@/app/AppRoot";

import { createDevServices } from "./createDevServices";

const servicesPromise = createDevServices();

function DevRoot(): ReactNode {
  return <AppRoot services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
