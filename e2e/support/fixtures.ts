import { test as baseTest, expect } from "@playwright/test";

import { AppPage } from "./AppPage";

const FIXED_TIME = "2027-01-14T17:05:00+09:00";

interface Fixtures {
  app: AppPage;
  /** Matches the console errors and page errors that the test causes on purpose. */
  expectedError: RegExp | null;
  failOnError: void;
  blockExternalRequests: void;
}

export const test = baseTest.extend<Fixtures>({
  expectedError: [null, { option: true }],

  app: async ({ page, locale }, runTest) => {
    await page.clock.setFixedTime(FIXED_TIME);
    await runTest(new AppPage(page, locale === "ko-KR" ? "ko" : "en"));
  },

  failOnError: [
    async ({ page, expectedError }, runTest) => {
      const errors: string[] = [];
      page.on("pageerror", error => errors.push(error.stack ?? error.message));
      page.on("console", message => {
        if (message.type() === "error") errors.push(message.text());
      });
      await runTest();
      const unexpectedErrors = errors.filter(error => !expectedError?.test(error));
      expect(unexpectedErrors, "console errors and page errors").toEqual([]);
    },
    { auto: true },
  ],

  blockExternalRequests: [
    async ({ context, baseURL }, runTest) => {
      const blockedUrls: string[] = [];
      await context.route(
        url => url.origin !== baseURL,
        route => {
          blockedUrls.push(route.request().url());
          return route.abort();
        },
      );
      await runTest();
      expect(blockedUrls, `requests outside ${baseURL}`).toEqual([]);
    },
    { auto: true },
  ],
});
