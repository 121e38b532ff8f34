import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Anything in view that axe rates serious or worse. */
export async function accessibilityFaults(page: Page) {
  for (const frame of page.frames()) {
    if (await frame.evaluate(() => !window.axe)) await frame.evaluate(AXE);
  }
  // `region` is slow, and finds nothing worse than moderate.
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({ resultTypes: ['violations'], rules: { region: { enabled: false } } })).violations,
  );
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
