import { registerRootComponent } from "expo";

import { AppRoot } from "@/app/AppRoot";
import { createDeviceServices } from "@/shared/services/device";

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
