import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

export const TEST_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/browser-tests');
export const PRODUCTION_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/production-web');

async function buildEntry(entryDirectory: string, outputDirectory: string) {
  const { build } = await import('vite');
  await build({
    build: { outDir: outputDirectory },
    configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
    logLevel: 'error',
    root: path.join(PROJECT_DIRECTORY, entryDirectory),
  });
}

/** Builds the test entry with the configuration of the production build. */
export function buildTestEntry() {
  return buildEntry('test/browser/entry', TEST_BUILD_DIRECTORY);
}

export function buildProductionEntry() {
  return buildEntry('web', PRODUCTION_BUILD_DIRECTORY);
}
