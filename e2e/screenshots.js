// Writes screenshots/<variant>/<scene>.png. Select with --grep, as in: npm run screenshots -- -g "filled staff-"
import { API_URL } from "./support/environment";
import { test } from "./support/scenePlayer";
import { SCENES, selectScenes } from "./support/scenes";

const SMALL_VIEWPORT = { width: 320, height: 640 };
const MAX_SCREENSHOT_HEIGHT = 4000;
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

const WORKER_SCENES = selectScenes("auth", "worker");
// The steps of a prepared scene need its real data.
const DATA_SCENES = SCENES.filter((scene) => scene.login && !scene.prepare);

const VARIANTS = {
  filled: { scenes: SCENES },
  japanese: { scenes: SCENES, language: "ja" },
  small: { scenes: SCENES, viewport: SMALL_VIEWPORT },
  "small-japanese": { scenes: SCENES, language: "ja", viewport: SMALL_VIEWPORT },
  burmese: { scenes: WORKER_SCENES, language: "my", viewport: SMALL_VIEWPORT },
  nepali: { scenes: WORKER_SCENES, language: "ne", viewport: SMALL_VIEWPORT },
  vietnamese: { scenes: WORKER_SCENES, language: "vi", viewport: SMALL_VIEWPORT },
  "large-text": { scenes: selectScenes("auth", "worker", "supporter"), fontScale: 2 },
  "large-text-japanese": { scenes: selectScenes("auth", "supporter"), fontScale: 2, language: "ja" },
  loading: {
    scenes: DATA_SCENES,
    skipsLoading: true,
    beforeStart: interceptReads(() => new Promise(() => {})),
  },
  empty: { scenes: DATA_SCENES, beforeStart: rewriteReads(emptyPage) },
  error: { scenes: DATA_SCENES, beforeStart: interceptReads((route) => route.fulfill({ status: 502 })) },
  offline: { scenes: DATA_SCENES, beforeStart: interceptReads((route) => route.abort()) },
  "long-text": { scenes: DATA_SCENES, viewport: SMALL_VIEWPORT, beforeStart: rewriteReads(lengthenText) },
};

/** Runs in the page. Returns the height of the content that the top screen or sheet has to scroll to. */
function measureScrollOverflow() {
  const container = document.querySelector("[role=dialog]") ?? document;
  const overflowHeights = [...container.querySelectorAll("div:not([aria-hidden=true] *)")]
    .filter((element) => getComputedStyle(element).overflowY === "auto")
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}

async function captureWholeScreen({ page }, path) {
  const viewport = page.viewportSize();
  const contentHeight = viewport.height + (await page.evaluate(measureScrollOverflow));
  await page.setViewportSize({ ...viewport, height: Math.min(contentHeight, MAX_SCREENSHOT_HEIGHT) });
  await page.screenshot({ path, animations: "disabled" });
  await page.setViewportSize(viewport);
}

for (const [variantName, { scenes, ...variant }] of Object.entries(VARIANTS)) {
  for (const scene of scenes) {
    test(`${variantName} ${scene.name}`, async ({ showScene }) => {
      await captureWholeScreen(
        await showScene(scene, variant),
        `screenshots/${variantName}/${scene.name}.png`,
      );
    });
  }
}
