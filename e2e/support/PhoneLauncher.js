import { expect } from "@playwright/test";

import { API_URL } from "./environment";
import { Phone } from "./Phone";

/** Starts the app in separate browser contexts, and collects their uncaught errors. */
export class PhoneLauncher {
  constructor(browser) {
    this.browser = browser;
    this.contexts = [];
    this.pageErrors = [];
  }

  async openPhone(user, { beforeStart, ...contextOptions } = {}) {
    const context = await this.browser.newContext(contextOptions);
    this.contexts.push(context);
    await context.addInitScript((apiUrl) => Object.assign(window, { OTONARI_API_URL: apiUrl }), API_URL);
    const page = await context.newPage();
    page.on("pageerror", (error) => this.pageErrors.push(error.stack));
    await beforeStart?.(page);
    await page.goto(user ? `/?login=${encodeURIComponent(user.email)}` : "/");
    await expect(page.getByRole("heading").first()).toBeVisible();
    return new Phone(page);
  }

  async closeAll() {
    for (const context of this.contexts.splice(0)) {
      await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: "ignoreErrors" })));
      await context.close();
    }
  }

  /** Asserts on the errors collected since the previous call. */
  expectNoPageErrors() {
    expect(this.pageErrors.splice(0)).toEqual([]);
  }
}
