import { randomUUID } from 'node:crypto';

import { DIRECTORIES, fileSystemState } from './fileSystem';

// Doubles of the ImagePicker and ImageResizer native modules.
// An image file holds the JSON of `{ hasMetadata, height, quality, width }`.

function createInitialState() {
  return { errorCode: null, selectedFiles: [] };
}

export const imagePickerState = createInitialState();

export function resetImagePicker() {
  Object.assign(imagePickerState, createInitialState());
}

export function encodeImage(image) {
  return Buffer.from(JSON.stringify(image));
}

export function decodeImage(bytes) {
  return JSON.parse(Buffer.from(bytes).toString());
}

/** On iOS the picker calls stringByStandardizingPath, which removes the /private prefix. */
function copyToTemporaryDirectory(bytes) {
  const directory = DIRECTORIES.TemporaryDirectoryPath.replaceAll(/^\/private|\/$/g, '');
  const filePath = `${directory}/${randomUUID()}.jpg`;
  fileSystemState.files.set(filePath, bytes);
  return { uri: `file://${filePath}` };
}

function launchPicker({ selectionLimit }, sendResponse) {
  const { errorCode, selectedFiles } = imagePickerState;
  if (errorCode !== null) {
    sendResponse({ errorCode });
  } else if (selectedFiles.length === 0) {
    sendResponse({ didCancel: true });
  } else {
    const files = selectedFiles.slice(0, selectionLimit);
    sendResponse({ assets: files.map((bytes) => copyToTemporaryDirectory(bytes)) });
  }
}

export const imagePickerModule = { launchCamera: launchPicker, launchImageLibrary: launchPicker };

export const imageResizerModule = {
  createResizedImage: async (
    uri,
    width,
    height,
    _format,
    quality,
    _mode,
    onlyScaleDown,
    _rotation,
    _outputPath,
    keepMeta,
  ) => {
    const image = decodeImage(fileSystemState.files.get(uri.replace('file://', '')));
    const scale = Math.min(
      width / image.width,
      height / image.height,
      onlyScaleDown ? 1 : Infinity,
    );
    const outputPath = `${DIRECTORIES.CachesDirectoryPath}/${randomUUID()}.jpg`;
    fileSystemState.files.set(
      outputPath,
      encodeImage({
        hasMetadata: image.hasMetadata && keepMeta,
        height: Math.round(image.height * scale),
        quality: Math.trunc(quality),
        width: Math.round(image.width * scale),
      }),
    );
    return { path: outputPath, uri: `file://${outputPath}` };
  },
};
