import { defineConfig } from "@playwright/test";

import { createPreviewConfig } from "./e2e/support/createPreviewConfig";

export default defineConfig(createPreviewConfig(4310), {
  testDir: "e2e",
  outputDir: "test-results/e2e",
  use: { screenshot: "only-on-failure" },
});
