import path from 'node:path';
import type { Rolldown } from 'vite';

const DEV_DIRECTORY = path.resolve(__dirname, '..');

interface WebBuild {
  /** Resolves after the first build that succeeds. Vite prints the errors of one that fails. */
  firstBuild: Promise<void>;
  stop: () => Promise<void>;
}

/**
 * Builds the page and the frames' entry with the production configuration, and again after each
 * source edit. Vite's dev server would make each frame load hundreds of separate modules.
 */
export async function startWebBuild(
  outputDirectory: string,
  onBuilt: () => void,
): Promise<WebBuild> {
  const { build } = await import('vite');
  const input = ['page', 'frame'].map((name) => path.join(DEV_DIRECTORY, name, 'index.html'));
  const watcher = (await build({
    build: { outDir: outputDirectory, rolldownOptions: { input }, watch: {} },
    configFile: path.join(DEV_DIRECTORY, '../vite.config.mts'),
    logLevel: 'error',
    publicDir: path.join(DEV_DIRECTORY, '../web/public'),
    root: DEV_DIRECTORY,
  })) as Rolldown.RolldownWatcher;

  const firstBuild = new Promise<void>((resolve) => {
    watcher.on('event', ({ code }) => {
      if (code === 'BUNDLE_END') {
        onBuilt();
        resolve();
      }
    });
  });
  return { firstBuild, stop: () => watcher.close() };
}
