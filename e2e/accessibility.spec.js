import { AxeBuilder } from "@axe-core/playwright";

import { expect } from "./support/fixtures";
import { test } from "./support/scenePlayer";
import { SCENES } from "./support/scenes";

const FAILING_IMPACTS = ["serious", "critical"];

async function listViolations({ page }) {
  // Legacy mode runs in the page itself; the default mode opens another page for every run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

for (const scene of SCENES) {
  test(`${scene.name} has no serious or critical axe violation`, async ({ showScene }) => {
    expect(await listViolations(await showScene(scene))).toEqual([]);
  });
}
