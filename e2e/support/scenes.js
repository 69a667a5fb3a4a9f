// A scene is one screen of the dev data set. Each file in e2e/scenes exports a list of them.
import { readdirSync } from "node:fs";
import path from "node:path";

import sortBy from "lodash/sortBy";

/**
 * @typedef {object} Scene
 * @property {string} name Starts with the user's role, or with "auth" before sign-in.
 * @property {string} [login] The email of a seeded user.
 * @property {string} [route]
 * @property {(user: object) => Promise<object> | object} [getParams] `user` is also an API client.
 * @property {(context: {phone: object, user: object, language: string, t: Function}) => Promise<void>} [prepare]
 *   Steps on the loaded screen. They find controls through `t`, and leave the seeded data unchanged.
 */

const SCENE_DIRECTORY = path.resolve(__dirname, "../scenes");

/** @type {Scene[]} Sorted so that consecutive scenes can share a page. */
export const SCENES = sortBy(
  readdirSync(SCENE_DIRECTORY).flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)).default),
  ["login", (scene) => Boolean(scene.prepare)],
);

export const selectScenes = (...roles) => SCENES.filter(({ name }) => roles.includes(name.split("-")[0]));
