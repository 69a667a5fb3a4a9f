import { expect, test as baseTest } from "@playwright/test";

import { createStaff, createWorker } from "./api";
import { API_URL } from "./environment";
import { Phone } from "./Phone";

export { expect };

export const test = baseTest.extend({
  /** `openPhone(user, contextOptions)` starts the app on a new device, signed in as `user` if given. */
  openPhone: async ({ browser }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (user, { beforeStart, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript((apiUrl) => Object.assign(window, { OTONARI_API_URL: apiUrl }), API_URL);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack));
      await beforeStart?.(page);
      await page.goto(user ? `/?login=${encodeURIComponent(user.email)}` : "/");
      await expect(page.getByRole("heading").first()).toBeVisible();
      return new Phone(page);
    });
    for (const context of contexts) {
      await Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: "ignoreErrors" })));
      await context.close();
    }
    expect(pageErrors).toEqual([]);
  },

  /** The support lead of a new, empty organisation. */
  staff: async ({}, use) => use(await createStaff()),

  /** An employed worker of `staff`, named Sukardi. */
  worker: async ({ staff }, use) => use(await createWorker(staff)),
});
