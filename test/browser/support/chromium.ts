import { existsSync } from 'node:fs';
import path from 'node:path';

export const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns the executable that CHROMIUM_PATH names or, if that is unset, the first one on PATH. */
export function findChromiumPath() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : CHROMIUM_COMMANDS.flatMap((command) =>
        PATH.split(path.delimiter).map((directory) => path.join(directory, command)),
      );
  return candidatePaths.find((candidatePath) => existsSync(candidatePath));
}

export function getChromiumLaunchOptions() {
  return {
    args: [
      '--disable-background-networking',
      '--disable-quic',
      // Software WebGL, so that the map draws the same with or without a GPU.
      '--use-angle=swiftshader-webgl',
      '--enable-unsafe-swiftshader',
    ],
    executablePath: findChromiumPath(),
  };
}
