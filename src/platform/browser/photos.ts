import { createStore, del, get, keys, set } from 'idb-keyval';

import { MAX_PHOTO_SIDE_PIXELS, PHOTO_QUALITY_PERCENT } from '@domain/photos';

import { PhotoError, type PhotoOrigin, type Photos } from '../photos';
import { loadRemoteSource, toPhotoSource } from '../shared/photoSource';
import { openFileChooser } from './files';

function pickFiles(origin: PhotoOrigin, maxCount: number): Promise<File[]> {
  return openFileChooser({
    accept: 'image/*',
    ...(origin === 'camera' ? { capture: 'environment' } : { multiple: maxCount > 1 }),
  });
}

/** Decoding applies the EXIF orientation, and a canvas carries no metadata. */
async function resizePhoto(file: File): Promise<ArrayBuffer> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const scaleSide = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
  const canvas = new OffscreenCanvas(scaleSide(bitmap.width), scaleSide(bitmap.height));
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('OffscreenCanvas returned no 2d context');
  }
  // JPEG has no alpha channel, and transparent pixels would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({
    quality: PHOTO_QUALITY_PERCENT / 100,
    type: 'image/jpeg',
  });
  return jpeg.arrayBuffer();
}

export function createBrowserPhotos(databaseName: string): Photos {
  const fileStore = createStore(`${databaseName}-photos`, 'files');

  const storePhoto = async (file: File, fileName: string): Promise<void> => {
    const bytes = await resizePhoto(file).catch(() => {
      throw new PhotoError('unreadable');
    });
    await set(fileName, bytes, fileStore);
  };
  const readFile = async (fileName: string): Promise<ArrayBuffer> => {
    const bytes = await get<ArrayBuffer>(fileName, fileStore);
    if (bytes === undefined) {
      throw new Error(`No stored photo has fileName ${fileName}`);
    }
    return bytes;
  };

  return {
    deleteFile: (fileName) => del(fileName, fileStore),
    // Only mobile browsers implement the attribute.
    hasCamera: 'capture' in HTMLInputElement.prototype,
    listFileNames: () => keys<string>(fileStore),
    loadFileSource: async (fileName) => toPhotoSource(await readFile(fileName)),
    loadRemoteSource,
    pickPhotos: async (origin, maxCount) => {
      const files = await pickFiles(origin, maxCount);
      return files.map((file) => ({ storeFile: (fileName) => storePhoto(file, fileName) }));
    },
    readFile,
  };
}
