/**
 * Writes screenshots/<variant>/<state>.png. `STATE`, a regular expression, selects states, and `--project` variants:
 *
 *     STATE=^home npm run screenshots -- --project="320-*"
 */
import path from "node:path";

import { test as appTest } from "../../e2e/support/fixtures";
import { SEQUENCES } from "./states";
import type { VariantOptions } from "./variants";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const STATE_PATTERN = new RegExp(process.env.STATE ?? "");

const test = appTest.extend<VariantOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  hasLargeText: [false, { option: true }],
});

for (const { name, scenarios, pathname, expectedError, states } of SEQUENCES) {
  const steps = Object.entries(states);
  const lastSelectedIndex = steps.findLastIndex(([stateName]) => STATE_PATTERN.test(stateName));
  if (lastSelectedIndex === -1) continue;

  test.describe(name, () => {
    test.use({ expectedError });

    test("captures its states", async ({ app, page, context, safeAreaInsets, hasLargeText }, { project }) => {
      const devTools = await context.newCDPSession(page);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
      await app.openPreview(hasLargeText ? [...scenarios, "large-text"] : scenarios, pathname);

      for (const [stateName, enterState] of steps.slice(0, lastSelectedIndex + 1)) {
        await test.step(stateName, () => enterState(app));
        if (!STATE_PATTERN.test(stateName)) continue;

        await app.waitForAnimations();
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${stateName}.png`) });
      }
    });
  });
}
