import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const FAILING_IMPACTS = ['critical', 'serious'];
// A toast fades in and out on its own timer, and its contrast counts only at full opacity.
const OPAQUE_TOAST_CSS = '[style*="opacity"]:has([aria-live]) { opacity: 1 !important; }';

export async function expectNoAxeViolations(page: Page) {
  await page.addStyleTag({ content: OPAQUE_TOAST_CSS });
  // The default mode opens a second page to merge the results of iframes, which the app has none of.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ failureSummary, html }) => ({ failureSummary, html, rule: id })),
    );
  expect(failures, 'serious or critical axe violations').toEqual([]);
}
