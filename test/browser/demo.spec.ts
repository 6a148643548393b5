import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { test as baseTest, expect } from '@playwright/test';

import { watchPageErrors } from './support/pageErrors';

async function readPrintedUrl(output) {
  for await (const line of createInterface(output)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) {
      return url;
    }
  }
  throw new Error('The demo exited without printing its address');
}

const test = baseTest.extend<{ demoUrl: string }>({
  demoUrl: async ({ page }, provide) => {
    const directory = mkdtempSync(path.join(tmpdir(), 'kerteriz-demo-'));
    const demo = spawn(
      process.execPath,
      ['--import', 'tsx', 'dev/main.ts', '--directory', directory],
      {
        cwd: path.resolve(__dirname, '../..'),
        env: { ...process.env, PORT: '0' },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    const exited = once(demo, 'exit');
    await provide(await readPrintedUrl(demo.stdout));

    await page.close();
    demo.kill('SIGINT');
    const [exitCode] = await exited;
    rmSync(directory, { force: true, recursive: true });
    expect(exitCode, 'exit code after SIGINT').toBe(0);
  },
});

// Two street maps on software WebGL keep the page busy for a long time after it loads.
test.slow();
test.use({ actionTimeout: 60_000, viewport: { height: 900, width: 1440 } });

test('the demo starts with an offer whose acceptance puts the unit on the desk', async ({
  context,
  demoUrl,
  page,
}) => {
  const pageErrors = [];
  watchPageErrors(context, (text) => pageErrors.push(text));
  await page.goto(demoUrl);
  const desk = page.frameLocator('iframe[title="Command center"]');
  const phone = page.frameLocator('iframe[title="Field phone"]');
  await desk.getByText('Warehouse fire').first().waitFor();
  await expect(desk.getByText(/8 units/).first()).toBeVisible();

  await phone.getByRole('button', { exact: true, name: 'Accept' }).click();

  await expect(desk.getByText(/9 units/).first()).toBeVisible();
  await expect(phone.getByRole('button', { exact: true, name: 'En route' })).toBeVisible();
  expect(pageErrors).toEqual([]);
});
