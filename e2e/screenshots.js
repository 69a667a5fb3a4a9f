// Writes screenshots/<variant>/<scene>.png. Select with --grep, as in: npm run screenshots -- -g "filled staff-"
import { API_URL } from "./support/environment";
import { test } from "./support/fixtures";
import { openScene, SCENES } from "./support/scenes";

const SMALL_VIEWPORT = { width: 320, height: 640 };
const FREE_TEXT_KEY_PATTERN = /^(name|title|place|summary|notes?|address|authority|body|area)$|Name$/;

function interceptReads(handleRoute) {
  return (page) =>
    page.route(`${API_URL}/**`, (route) =>
      route.request().method() === "GET" ? handleRoute(route) : route.continue(),
    );
}

function rewriteReads(reviveValue) {
  return interceptReads(async (route) => {
    const response = await route.fetch();
    const isJson = response.headers()["content-type"] === "application/json";
    await route.fulfill({
      response,
      json: isJson ? JSON.parse(await response.text(), reviveValue) : undefined,
    });
  });
}

const emptyPage = (_key, value) => (value?.items ? { ...value, items: [], nextCursor: null } : value);

function lengthenText(key, value) {
  return typeof value === "string" && value && FREE_TEXT_KEY_PATTERN.test(key)
    ? `${value} `.repeat(6)
    : value;
}

const LAYOUT_VARIANTS = {
  filled: {},
  japanese: { language: "ja" },
  small: { viewport: SMALL_VIEWPORT },
  "small-japanese": { language: "ja", viewport: SMALL_VIEWPORT },
};

const DATA_VARIANTS = {
  loading: { skipsLoading: true, beforeStart: interceptReads(() => new Promise(() => {})) },
  empty: { beforeStart: rewriteReads(emptyPage) },
  error: { beforeStart: interceptReads((route) => route.fulfill({ status: 502 })) },
  offline: { beforeStart: interceptReads((route) => route.abort()) },
  "long-text": { viewport: SMALL_VIEWPORT, beforeStart: rewriteReads(lengthenText) },
};

function defineScreenshot(variantName, options, scene) {
  test(`${variantName} ${scene.name}`, async ({ openPhone }) => {
    const { page } = await openScene(scene, openPhone, options);
    if (!options.skipsLoading) await page.waitForLoadState("networkidle");
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: `screenshots/${variantName}/${scene.name}.png`, animations: "disabled" });
  });
}

for (const scene of SCENES) {
  // The steps of a prepared scene need its real data.
  const variants = scene.prepare || !scene.login ? LAYOUT_VARIANTS : { ...LAYOUT_VARIANTS, ...DATA_VARIANTS };
  for (const [variantName, options] of Object.entries(variants))
    defineScreenshot(variantName, options, scene);
}
