import type { Services } from '@server/core/context';

import type { ConversionInput, ConversionOutput } from './parsing/convertLayerFile';

/** Converts the file in a worker thread. `input.bytes` must not be used afterwards. */
export function runConversionJob(
  { workers }: Services,
  input: ConversionInput,
): Promise<ConversionOutput> {
  const { buffer, length } = input.bytes;
  // Cloning a large file would block the event loop. A small one shares Node's buffer pool.
  const transferList = length > Buffer.poolSize ? [buffer as ArrayBuffer] : [];
  return workers.runJob<ConversionOutput>('importLayer', input, transferList);
}
