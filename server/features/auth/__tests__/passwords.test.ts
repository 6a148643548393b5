import { stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

import { hashPassword } from '../passwords';

test('file access does not wait for a backlog of hashes', async () => {
  const hashCount = 12;
  let finishedCount = 0;
  const hashes = Array.from({ length: hashCount }, async () => {
    await hashPassword('correct horse');
    finishedCount += 1;
  });
  await setImmediate();

  await stat(__filename);

  expect(finishedCount).toBeLessThan(hashCount / 2);
  await Promise.all(hashes);
}, 30_000);
