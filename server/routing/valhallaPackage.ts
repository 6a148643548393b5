// Valhalla is an optional dependency, so it is resolved at run time and its types are declared here.
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const PACKAGE_NAME = '@valhallajs/valhallajs';
const requirePackage = createRequire(__filename);

export interface ValhallaTrip {
  /** `shape` is an encoded polyline. */
  legs: { shape: string }[];
  /** `length` is in kilometers, `time` in seconds. */
  summary: { length: number; time: number };
}

export interface ValhallaActor {
  route: (request: object) => Promise<{ trip: ValhallaTrip }>;
}

export function createValhallaActor(config: object): ValhallaActor {
  const { Actor } = requirePackage(PACKAGE_NAME) as {
    Actor: new (config: object) => ValhallaActor;
  };
  return new Actor(config);
}

/** The executable itself: the package's `valhalla` launcher exits with 0 when its child crashes. */
export async function findTileBuilder(): Promise<string> {
  try {
    const packageDirectory = path.dirname(requirePackage.resolve(PACKAGE_NAME));
    const { stdout } = await promisify(execFile)(process.execPath, [
      path.join(packageDirectory, 'bin/valhalla-cli.js'),
      'print_bin_path',
    ]);
    return path.join(stdout.trim(), 'valhalla_build_tiles');
  } catch (error) {
    throw new Error(
      `Road routing needs the optional package ${PACKAGE_NAME}, which runs on Linux and Apple silicon only`,
      { cause: error },
    );
  }
}
