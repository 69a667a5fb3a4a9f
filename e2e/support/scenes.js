// A scene is one screen of the dev data set. Each file in e2e/scenes exports a list of them.
import { readdirSync } from "node:fs";
import path from "node:path";

import { createInstance } from "i18next";

import { CATALOG_LOADERS } from "../../mobile/src/i18n/catalogs";
import { signInAs } from "./api";

/**
 * @typedef {object} Scene
 * @property {string} name
 * @property {string} [login] The email of a seeded user.
 * @property {string} [route]
 * @property {(user: object) => Promise<object> | object} [getParams] `user` is also an API client.
 * @property {(context: {phone: object, user: object, t: Function}) => Promise<void>} [prepare] Steps on the
 *   loaded screen. They find controls through `t`, and leave the seeded data unchanged.
 */

const SCENE_DIRECTORY = path.resolve(__dirname, "../scenes");

/** @type {Scene[]} */
export const SCENES = readdirSync(SCENE_DIRECTORY).flatMap(
  (fileName) => require(path.join(SCENE_DIRECTORY, fileName)).default,
);

export async function createTranslator(language) {
  const resources = Object.fromEntries(
    Object.entries(CATALOG_LOADERS).map(([code, loadCatalog]) => [code, loadCatalog()]),
  );
  return createInstance().init({
    lng: language,
    fallbackLng: "en",
    resources,
    interpolation: { escapeValue: false },
  });
}

/** Opens the scene's screen and returns its phone. With `skipsLoading`, it returns before data arrives. */
export async function openScene(
  scene,
  openPhone,
  { language = "en", skipsLoading, beforeStart, ...contextOptions } = {},
) {
  const user = scene.login && (await signInAs(scene.login));
  const params = await scene.getParams?.(user);
  const phone = await openPhone(user, {
    ...contextOptions,
    async beforeStart(page) {
      await page.addInitScript((code) => Object.assign(window, { OTONARI_LANGUAGE: code }), language);
      await beforeStart?.(page);
    },
  });
  if (scene.route) await phone.openRoute(scene.route, params);
  if (skipsLoading) return phone;
  await phone.waitUntilLoaded();
  await scene.prepare?.({ phone, user, t: await createTranslator(language) });
  return phone;
}
