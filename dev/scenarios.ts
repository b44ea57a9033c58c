import type { Services } from "@/shared/services";

import { emptyAdBanner } from "./adBanners";

function throwSimulatedError(): never {
  throw new Error("Simulated failure");
}

/** Service replacements that put the app into states that are otherwise hard to reach. */
export const SCENARIOS: Record<string, (services: Services) => Partial<Services>> = {
  "no-ad": () => ({ adBanner: emptyAdBanner }),
  "unreadable-table": () => ({ loadFoodTable: throwSimulatedError }),
  "library-denied": () => ({ pickLibraryPhoto: async () => ({ status: "denied" }) }),
};
