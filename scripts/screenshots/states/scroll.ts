import type { Locator } from "@playwright/test";

import type { AppPage } from "../../../e2e/support/AppPage";

/** Scrolls the frontmost screen or sheet to its end. */
export async function scrollToEnd({ page }: AppPage): Promise<void> {
  await page.evaluate(() => {
    const scrollView = [...document.querySelectorAll("div")].findLast(
      element => element.checkVisibility() && getComputedStyle(element).overflowY === "auto",
    );
    if (scrollView) scrollView.scrollTop = scrollView.scrollHeight;
  });
}

export async function scrollToCenter(locator: Locator): Promise<void> {
  await locator.evaluate(element => element.scrollIntoView({ block: "center" }));
}
