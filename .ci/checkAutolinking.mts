// Fails unless autolinking finds every native dependency on both platforms.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const PLATFORMS = ['android', 'ios'] as const;
const NATIVE_SOURCE_DIRECTORIES = ['android', 'apple', 'ios'];

interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: Record<string, null | object> }>>;
}

function listNativeDependencies(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: Record<string, string>;
  };
  return Object.keys(dependencies).filter((packageName) =>
    NATIVE_SOURCE_DIRECTORIES.some((directory) =>
      existsSync(`node_modules/${packageName}/${directory}`),
    ),
  );
}

const packageNames = listNativeDependencies();
if (packageNames.length === 0) {
  throw new Error('node_modules contains no native dependency');
}

const config = JSON.parse(
  execFileSync('npx', ['react-native', 'config'], { encoding: 'utf8' }),
) as AutolinkingConfig;

for (const platform of PLATFORMS) {
  const unlinkedNames = packageNames.filter(
    (packageName) => !config.dependencies[packageName]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking for ${platform} does not find ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${packageNames.length} native dependencies are linked`);
}
