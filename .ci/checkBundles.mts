// Fails if development code is in a production bundle.
// Usage: tsx .ci/checkBundles.mts METRO_SOURCE_MAP...
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { build, type Rolldown } from 'vite';

const DEVELOPMENT_MODULE_PATTERN = /^(bench|dev|test)\/|\/__tests__\//;

async function listViteModules(configFile: string): Promise<string[]> {
  const result = await build({ build: { write: false }, configFile, logLevel: 'error' });
  return (result as Rolldown.RolldownOutput).output.flatMap((file) =>
    file.type === 'chunk' ? file.moduleIds : [],
  );
}

function listMetroModules(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

function checkBundle(bundleName: string, expectedModule: string, absolutePaths: string[]): void {
  const modulePaths = absolutePaths.map((absolutePath) => path.relative('.', absolutePath));
  // A change in the format of the module list would otherwise make this check pass vacuously.
  if (!modulePaths.includes(expectedModule)) {
    throw new Error(`The module list of ${bundleName} does not contain ${expectedModule}`);
  }
  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`${bundleName} contains development code: ${developmentPaths.join(', ')}`);
  }
  console.log(`${bundleName}: ${modulePaths.length} modules, none from bench/, dev/ or test/`);
}

checkBundle('server', 'server/app.ts', await listViteModules('vite.server.config.mts'));
checkBundle('web', 'src/App.tsx', await listViteModules('vite.config.mts'));
for (const sourceMapPath of process.argv.slice(2)) {
  checkBundle(path.basename(sourceMapPath, '.map'), 'src/App.tsx', listMetroModules(sourceMapPath));
}
