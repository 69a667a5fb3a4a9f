import { expect } from "@playwright/test";

/** One device. Locators match only the visible screen, and a string must match a whole label. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Taps a control in the open sheet if there is one, and on the screen otherwise. */
  async tap(name, role = "button") {
    await this.getByRole(role, name).last().click();
  }

  async fillField(label, value) {
    await this.getField(label).fill(value);
  }

  async openRoute(name, params) {
    await this.page.evaluate((route) => window.openRoute(route.name, route.params), { name, params });
  }

  async waitUntilLoaded() {
    await expect(this.page.getByRole("heading").first()).toBeVisible();
    await expect(this.page.getByRole("progressbar")).toHaveCount(0);
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  /** Restarts the app. Its own files are served even offline, as a phone has them installed. */
  async restart() {
    const pattern = `${new URL(this.page.url()).origin}/**`;
    await this.page.route(pattern, async (route) => route.fulfill({ response: await route.fetch() }));
    // Chromium treats an intercepted page as public, and asks before it may reach the loopback API.
    await this.page.context().grantPermissions(["local-network-access"]);
    await this.page.reload();
    await this.waitUntilLoaded();
    await this.page.evaluate(() => document.fonts.ready);
  }
}
