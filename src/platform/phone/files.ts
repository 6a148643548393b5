import { CachesDirectoryPath, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Download, Files, PickedFile } from '../files';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** On Android `uri` names a content provider's document, which may not be a local file. */
async function readDocument(uri: string): Promise<ArrayBuffer> {
  const [copy] = await keepLocalCopy({
    destination: 'cachesDirectory',
    files: [{ fileName: 'picked-document', uri }],
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
  }
  try {
    return toByteArray(await readFile(copy.localUri, 'base64')).buffer as ArrayBuffer;
  } finally {
    await Promise.allSettled([unlink(copy.localUri)]);
  }
}

async function pickFile(): Promise<null | PickedFile> {
  const documents = await pick().catch(ignoreCancellation);
  if (documents === null) {
    return null;
  }
  const [{ name, size, uri }] = documents;
  return { name: name ?? '', readBytes: () => readDocument(uri), sizeBytes: size };
}

async function saveDownload({ bytes, fileName, mimeType }: Download): Promise<boolean> {
  // iOS ignores the `fileName` option and offers the source file's name.
  const baseName = fileName.replace(/[#/?]/g, '-');
  const filePath = `${CachesDirectoryPath}/${baseName}`;
  try {
    await writeFile(filePath, fromByteArray(new Uint8Array(bytes)), 'base64');
    const results = await saveDocuments({
      copy: true,
      fileName: baseName,
      mimeType,
      sourceUris: [encodeURI(`file://${filePath}`)],
    }).catch(ignoreCancellation);
    if (results?.[0].error) {
      throw new Error(`Saving ${fileName} failed: ${results[0].error}`);
    }
    return results !== null;
  } finally {
    await Promise.allSettled([unlink(filePath)]);
  }
}

export const phoneFiles: Files = { pickFile, saveDownload };
