import path from 'node:path';
import { Platform } from 'react-native';

// A double of the ReactNativeFs native module.

const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/5C1F';
const ANDROID_CONTAINER = '/data/user/0/app.kerteriz';

export const DIRECTORIES = Platform.select({
  android: {
    CachesDirectoryPath: `${ANDROID_CONTAINER}/cache`,
    DocumentDirectoryPath: `${ANDROID_CONTAINER}/files`,
    TemporaryDirectoryPath: `${ANDROID_CONTAINER}/cache`,
  },
  ios: {
    CachesDirectoryPath: `${IOS_CONTAINER}/Library/Caches`,
    DocumentDirectoryPath: `${IOS_CONTAINER}/Documents`,
    // On a device, NSTemporaryDirectory() has this prefix and a trailing slash.
    TemporaryDirectoryPath: `/private${IOS_CONTAINER}/tmp/`,
  },
});

/** `directories` holds the options of each mkdir, and `files` a Buffer, both by path. */
export const fileSystemState = { directories: new Map(), files: new Map() };

export function resetFileSystem() {
  fileSystemState.directories.clear();
  fileSystemState.files.clear();
}

function hasPath(itemPath) {
  return fileSystemState.files.has(itemPath) || fileSystemState.directories.has(itemPath);
}

function assertPathExists(itemPath) {
  if (!hasPath(itemPath)) {
    throw new Error(`ENOENT: no such file or directory, open '${itemPath}'`);
  }
}

export const fileSystemModule = {
  exists: async (itemPath) => hasPath(itemPath),
  getConstants: () => DIRECTORIES,
  mkdir: async (directory, options) => {
    fileSystemState.directories.set(directory, options);
  },
  moveFile: async (sourcePath, destinationPath) => {
    assertPathExists(sourcePath);
    assertPathExists(path.posix.dirname(destinationPath));
    fileSystemState.files.set(destinationPath, fileSystemState.files.get(sourcePath));
    fileSystemState.files.delete(sourcePath);
  },
  readDir: async (directory) => {
    assertPathExists(directory);
    return [...fileSystemState.files.keys()]
      .filter((filePath) => path.posix.dirname(filePath) === directory)
      .map((filePath) => ({ name: path.posix.basename(filePath), path: filePath }));
  },
  readFile: async (filePath) => {
    assertPathExists(filePath);
    return fileSystemState.files.get(filePath).toString('base64');
  },
  unlink: async (filePath) => {
    assertPathExists(filePath);
    fileSystemState.files.delete(filePath);
  },
};
