import { defineConfig } from "@playwright/test";

import { createPreviewConfig } from "../../e2e/support/createPreviewConfig";
import { VARIANTS } from "./variants";

export default defineConfig(createPreviewConfig(4311), {
  testMatch: "capture.ts",
  outputDir: "../../test-results/screenshots",
  workers: "100%",
  reporter: "dot",
  use: { deviceScaleFactor: 2 },
  projects: VARIANTS,
});
