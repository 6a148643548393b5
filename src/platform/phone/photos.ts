import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { launchCamera, launchImageLibrary, type ErrorCode } from 'react-native-image-picker';

import { MAX_PHOTO_SIDE_PIXELS, PHOTO_QUALITY_PERCENT } from '@domain/photos';

import {
  PhotoError,
  type PhotoErrorCode,
  type PhotoOrigin,
  type Photos,
  type PickedPhoto,
} from '../photos';
import { loadRemoteSource } from '../shared/photoSource';

// An iOS update can move the app's container, so only file names are stored, never paths.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
// iOS gives this directory as /private/var/…, whereas the picker's URIs use its alias /var/….
const PICKER_DIRECTORY = TemporaryDirectoryPath.replace(/^\/private/, '');

const ERROR_CODE_BY_PICKER_CODE: Record<ErrorCode, PhotoErrorCode> = {
  camera_unavailable: 'camera_unavailable',
  others: 'unreadable',
  permission: 'permission_denied',
};

function getFilePath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

/** The resizer applies the EXIF orientation. Resolves with a path in the purgeable cache. */
async function resizePhoto(uri: string): Promise<string> {
  const rotationDegrees = 0;
  const outputPath = null;
  const keepsMetadata = false;
  const { path } = await ImageResizer.createResizedImage(
    uri,
    MAX_PHOTO_SIDE_PIXELS,
    MAX_PHOTO_SIDE_PIXELS,
    'JPEG',
    PHOTO_QUALITY_PERCENT,
    rotationDegrees,
    outputPath,
    keepsMetadata,
    { mode: 'contain', onlyScaleDown: true },
  ).catch(() => {
    throw new PhotoError('unreadable');
  });
  return path;
}

/** The picker's copy has the original's metadata. A URI outside our directories is the original itself. */
async function deletePickerCopy(uri: string): Promise<void> {
  if (uri.includes(PICKER_DIRECTORY)) {
    await Promise.allSettled([unlink(uri)]);
  }
}

async function storePhoto(uri: string | undefined, fileName: string): Promise<void> {
  if (uri === undefined) {
    throw new PhotoError('unreadable');
  }
  try {
    await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(await resizePhoto(uri), getFilePath(fileName));
  } finally {
    await deletePickerCopy(uri);
  }
}

async function pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<PickedPhoto[]> {
  const { assets = [], errorCode } = await (origin === 'camera'
    ? launchCamera({ mediaType: 'photo', saveToPhotos: false })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount }));
  if (errorCode) {
    throw new PhotoError(ERROR_CODE_BY_PICKER_CODE[errorCode]);
  }
  return assets.map(({ uri }) => ({ storeFile: (fileName) => storePhoto(uri, fileName) }));
}

export const phonePhotos: Photos = {
  deleteFile: (fileName) => unlink(getFilePath(fileName)),
  hasCamera: true,
  listFileNames: async () => ((await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : []),
  loadFileSource: (fileName) => Promise.resolve({ uri: `file://${getFilePath(fileName)}` }),
  loadRemoteSource,
  pickPhotos,
  readFile: async (fileName) =>
    toByteArray(await readFile(getFilePath(fileName), 'base64')).buffer as ArrayBuffer,
};
