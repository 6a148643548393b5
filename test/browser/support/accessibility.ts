import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type axe from 'axe-core';

import { OPAQUE_TOAST_CSS } from './toasts';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

const FAILING_IMPACTS = ['critical', 'serious'];
// The `region` rule is slow, and its impact is only moderate.
const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  rules: { region: { enabled: false } },
};

async function injectAxe(page: Page) {
  // The Content Security Policy would block a script tag.
  await page.evaluate(await readFile(require.resolve('axe-core/axe.min.js'), 'utf8'));
  await page.addStyleTag({ content: OPAQUE_TOAST_CSS });
}

export async function expectNoAxeViolations(page: Page) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await injectAxe(page);
  }
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ failureSummary, html }) => ({ failureSummary, html, rule: id })),
    );
  expect(failures, 'serious or critical axe violations').toEqual([]);
}
