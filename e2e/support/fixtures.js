import { expect, test as baseTest } from "@playwright/test";

import { createStaff, createWorker } from "./api";
import { PhoneLauncher } from "./PhoneLauncher";

export { expect };

export const test = baseTest.extend({
  /** `openPhone(user, contextOptions)` starts the app on a new device, signed in as `user` if given. */
  openPhone: async ({ browser }, use) => {
    const launcher = new PhoneLauncher(browser);
    await use((user, contextOptions) => launcher.openPhone(user, contextOptions));
    await launcher.closeAll();
    launcher.expectNoPageErrors();
  },

  /** The support lead of a new, empty organisation. */
  staff: async ({}, use) => use(await createStaff()),

  /** An employed worker of `staff`, named Sukardi. */
  worker: async ({ staff }, use) => use(await createWorker(staff)),
});
