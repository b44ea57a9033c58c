import type { Locator, Page } from "@playwright/test";
import { createInstance, type ParseKeys, type TFunction } from "i18next";

import type { Language } from "@/shared/lib/i18n";
import en from "@/shared/lib/i18n/locales/en.json";
import ko from "@/shared/lib/i18n/locales/ko.json";

/** Playwright cannot detect the end of an animation that JavaScript drives. */
const ANIMATION_TIMEOUT_MS = 400;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  interpolation: { escapeValue: false },
});

/** Finds and operates controls by the translation keys of their labels, so that one flow runs in either language. */
export class AppPage {
  readonly t: TFunction;
  private scenarios: string[] = [];

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = i18n.getFixedT(language);
  }

  /** `scenarios` holds names that dev/createDevServices.ts reads. */
  async openPreview(scenarios: string[] = [], pathname = "/"): Promise<void> {
    this.scenarios = scenarios;
    await this.page.goto(scenarios.length > 0 ? `${pathname}?scenario=${scenarios.join(",")}` : pathname);
    await this.page.getByRole("heading").first().waitFor();
  }

  /** Unlike a reload, this keeps the scenarios, which the first navigation removes from the URL. */
  async relaunchPreview(): Promise<void> {
    await this.openPreview(this.scenarios);
  }

  /** Returns the last match, because a sheet or dialog follows the screen that it covers. */
  getButton(key: ParseKeys): Locator {
    return this.page.getByRole("button", { name: this.t(key), exact: true }).last();
  }

  /** Returns the buttons whose label contains `text`, such as the rows of a list. */
  getRows(text: string): Locator {
    return this.page.getByRole("button", { name: text });
  }

  getHeading(key: ParseKeys): Locator {
    return this.page.getByRole("heading", { name: this.t(key), exact: true });
  }

  getField(key: ParseKeys): Locator {
    return this.page.getByLabel(this.t(key), { exact: true }).filter({ visible: true });
  }

  /** Skips the screens lower in the stack, which stay in the document. */
  getText(key: ParseKeys): Locator {
    return this.page.getByText(this.t(key), { exact: true }).filter({ visible: true }).last();
  }

  getPhoto(): Locator {
    return this.page.getByRole("img", { name: this.t("photo.label") });
  }

  async waitForAnimations(): Promise<void> {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  }

  async tapButton(key: ParseKeys): Promise<void> {
    await this.getButton(key).click();
  }

  async tapRow(text: string): Promise<void> {
    await this.getRows(text).first().click();
  }

  async fillField(key: ParseKeys, value: string): Promise<void> {
    await this.getField(key).fill(value);
  }
}
