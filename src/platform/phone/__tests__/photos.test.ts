import { startHttpServer } from '@test/support/httpServer';
import { DIRECTORIES, fileSystemState, resetFileSystem } from '@test/support/native/fileSystem';
import {
  decodeImage,
  encodeImage,
  imagePickerState,
  resetImagePicker,
} from '@test/support/native/images';

import { phonePhotos } from '../photos';

const PHOTO_DIRECTORY = `${DIRECTORIES.DocumentDirectoryPath}/photos`;
const CAMERA_IMAGE = encodeImage({ hasMetadata: true, height: 3000, width: 4000 });

async function storePhoto(bytes = CAMERA_IMAGE) {
  imagePickerState.selectedFiles = [bytes];
  const [photo] = await phonePhotos.pickPhotos('camera', 1);
  await photo.storeFile('roof.jpg');
  return decodeImage(new Uint8Array(await phonePhotos.readFile('roof.jpg')));
}

beforeEach(() => {
  resetFileSystem();
  resetImagePicker();
});

test('a photo is stored at 1600 pixels and quality 70, without metadata', async () => {
  expect(await storePhoto()).toEqual({
    hasMetadata: false,
    height: 1200,
    quality: 70,
    width: 1600,
  });
});

test('a small photo is not enlarged', async () => {
  const size = { height: 300, width: 400 };
  expect(await storePhoto(encodeImage(size))).toMatchObject(size);
});

test('the only remaining copy is outside the purgeable directories', async () => {
  await storePhoto();
  expect([...fileSystemState.files.keys()]).toEqual([`${PHOTO_DIRECTORY}/roof.jpg`]);
});

test('stored photos are excluded from backups', async () => {
  await storePhoto();
  expect(fileSystemState.directories.get(PHOTO_DIRECTORY)).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a file name resolves to a URI in the current container', async () => {
  expect(await phonePhotos.loadFileSource('roof.jpg')).toEqual({
    uri: `file://${PHOTO_DIRECTORY}/roof.jpg`,
  });
});

test('a file that is not an image is rejected as unreadable', async () => {
  await expect(storePhoto(Buffer.from('text'))).rejects.toMatchObject({ code: 'unreadable' });
});

test('the library allows up to maxCount photos', async () => {
  imagePickerState.selectedFiles = [CAMERA_IMAGE, CAMERA_IMAGE, CAMERA_IMAGE];
  expect(await phonePhotos.pickPhotos('library', 2)).toHaveLength(2);
});

test('a cancelled picker yields no photos', async () => {
  expect(await phonePhotos.pickPhotos('library', 5)).toEqual([]);
});

test.each([
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'unreadable'],
  ['permission', 'permission_denied'],
])('picker error %s becomes %s', async (errorCode, expectedCode) => {
  imagePickerState.errorCode = errorCode;
  await expect(phonePhotos.pickPhotos('camera', 1)).rejects.toMatchObject({ code: expectedCode });
});

test('the list is empty before the photo directory exists', async () => {
  expect(await phonePhotos.listFileNames()).toEqual([]);
});

test('a photo is listed until it is deleted', async () => {
  await storePhoto();
  expect(await phonePhotos.listFileNames()).toEqual(['roof.jpg']);
  await phonePhotos.deleteFile('roof.jpg');
  expect(await phonePhotos.listFileNames()).toEqual([]);
});

describe('a remote photo', () => {
  const headers = { authorization: 'Bearer session-token' };
  let server;

  beforeEach(async () => {
    server = await startHttpServer('jpeg');
  });
  afterEach(() => server.stop());

  test('is requested with the given headers', async () => {
    await phonePhotos.loadRemoteSource({ headers, uri: server.url });
    expect(server.requests).toMatchObject([{ headers }]);
  });

  test('becomes a data URI, which the native image cache does not write to disk', async () => {
    expect(await phonePhotos.loadRemoteSource({ headers, uri: server.url })).toEqual({
      uri: `data:image/jpeg;base64,${btoa('jpeg')}`,
    });
  });
});
