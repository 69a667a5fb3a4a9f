// Shows scenes in the browser preview.
import { createInstance } from "i18next";
import mapValues from "lodash/mapValues";

import { CATALOG_LOADERS } from "../../mobile/src/i18n/catalogs";

import { signInAs } from "./api";
import { expect, test as baseTest } from "./fixtures";
import { PhoneLauncher } from "./PhoneLauncher";

/**
 * @typedef {object} Variant Browser context options, and:
 * @property {string} [language]
 * @property {number} [fontScale] The phone's text size setting.
 * @property {boolean} [skipsLoading] Shows the scene before its data arrives.
 * @property {(page: object) => Promise<void>} [beforeStart]
 */

const DEFAULT_VARIANT = {};

export async function createTranslator(language) {
  return createInstance().init({
    lng: language,
    fallbackLng: "en",
    resources: mapValues(CATALOG_LOADERS, (loadCatalog) => loadCatalog()),
    interpolation: { escapeValue: false },
  });
}

async function waitUntilIdle(phone) {
  await expect(phone.getByRole("progressbar")).toHaveCount(0);
  // react-native-web gives a modal its role only after it has finished opening.
  await expect(phone.page.locator("[aria-modal]:not([role])")).toHaveCount(0);
  await phone.page.waitForFunction(() => window.countFetchingQueries() === 0);
  await phone.page.evaluate(() => document.fonts.ready);
}

/** Shows scenes one after another. A page load is slow, so the page stays open while it is reusable. */
class ScenePlayer {
  constructor(browser) {
    this.launcher = new PhoneLauncher(browser);
  }

  async startPhone(login, variant) {
    const { language = "en", fontScale, skipsLoading, beforeStart, ...contextOptions } = variant;
    await this.launcher.closeAll();
    const user = login && (await signInAs(login));
    const phone = await this.launcher.openPhone(user, {
      ...contextOptions,
      async beforeStart(page) {
        const settings = { OTONARI_LANGUAGE: language, OTONARI_FONT_SCALE: fontScale };
        await page.addInitScript((globals) => Object.assign(window, globals), settings);
        await beforeStart?.(page);
      },
    });
    return { login, variant, user, phone };
  }

  async showScene(scene, variant = DEFAULT_VARIANT) {
    const canReuse = this.reusableSession?.variant === variant && this.reusableSession.login === scene.login;
    const session = canReuse ? this.reusableSession : await this.startPhone(scene.login, variant);
    // The steps of `prepare` leave drafts, open sheets and request interceptions behind.
    this.reusableSession = scene.prepare ? undefined : session;

    const { phone, user } = session;
    if (canReuse) await phone.page.evaluate(() => window.resetNavigation());
    if (scene.route) await phone.openRoute(scene.route, await scene.getParams?.(user));
    if (variant.skipsLoading) return phone;
    await phone.getByRole("heading").first().waitFor();
    await waitUntilIdle(phone);
    if (scene.prepare) {
      const { language = "en" } = variant;
      await scene.prepare({ phone, user, language, t: await createTranslator(language) });
      await waitUntilIdle(phone);
    }
    return phone;
  }
}

export const test = baseTest.extend({
  scenePlayer: [({ browser }, use) => use(new ScenePlayer(browser)), { scope: "worker" }],

  /** `showScene(scene, variant)` opens the scene's screen and returns its phone. */
  showScene: async ({ scenePlayer }, use) => {
    await use((scene, variant) => scenePlayer.showScene(scene, variant));
    scenePlayer.launcher.expectNoPageErrors();
  },
});
