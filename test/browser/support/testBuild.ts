import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

export const TEST_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/browser-tests');

/** Builds the test entry with the configuration of the production build. */
export async function buildTestEntry() {
  const { build } = await import('vite');
  await build({
    build: { outDir: TEST_BUILD_DIRECTORY },
    configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
    logLevel: 'error',
    root: path.join(PROJECT_DIRECTORY, 'test/browser/entry'),
  });
}
