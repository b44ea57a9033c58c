import { expect, type Page } from "@playwright/test";

import { SEQUENCES } from "../scripts/screenshots/states";
import { test } from "./support/fixtures";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = "button, a, input, textarea, [role=button], [role=radio], [role=switch], [role=link]";

async function listSmallControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter(element => !element.closest("[aria-hidden=true]"))
        .map(element => ({
          label: element.ariaLabel ?? element.textContent,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    );
  return controls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

for (const { name, scenarios, pathname, expectedError, states } of SEQUENCES) {
  test.describe(name, () => {
    test.use({ expectedError });

    test(`has no control smaller than ${MIN_TARGET_SIZE} px`, async ({ app, page }) => {
      await app.openPreview(scenarios, pathname);

      for (const [stateName, enterState] of Object.entries(states)) {
        await enterState(app);
        await app.waitForAnimations();

        expect.soft(await listSmallControls(page), stateName).toEqual([]);
      }
    });
  });
}
