import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { MAX_LAYER_FILE_BYTES } from '@domain/layers';
import { ApiError } from '@server/core/apiError';

import { createMalformedError } from './sourceItems';

/** Deflate expands about 1,000 times at most, so one step overshoots the limit by about 4 MB at most. */
const INPUT_STEP_BYTES = 4096;

/** Counts the bytes as they are inflated, because an archive's declared sizes can be wrong. */
function inflateKmlEntries(archive: Uint8Array): Uint8Array[] {
  const documents: Uint8Array[] = [];
  let unpackedBytes = 0;
  const unzip = new Unzip((entry) => {
    const isKml = /\.kml$/i.test(entry.name) && !entry.name.startsWith('__MACOSX/');
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal): void => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      if (unpackedBytes > MAX_LAYER_FILE_BYTES) {
        throw new ApiError(
          'payload_too_large',
          `The unpacked archive exceeds ${MAX_LAYER_FILE_BYTES} bytes`,
        );
      }
      chunks.push(chunk);
      if (isKml && isFinal) {
        documents.push(Buffer.concat(chunks));
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += INPUT_STEP_BYTES) {
    const endOffset = offset + INPUT_STEP_BYTES;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
  }
  return documents;
}

/** Returns every KML document in the archive. */
export function unpackKmz(archive: Uint8Array): Uint8Array[] {
  try {
    // Reads only the central directory, which a truncated archive lacks.
    unzipSync(archive, { filter: () => false });
    return inflateKmlEntries(archive);
  } catch (error) {
    throw error instanceof ApiError ? error : createMalformedError('a complete ZIP archive');
  }
}
