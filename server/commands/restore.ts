import path from 'node:path';
import { Command } from 'commander';

import { DAY_MS } from '@domain/time';
import { AUTOMATIC_BACKUP_LIFETIME_MS } from '@server/backup/expiry';
import { restoreBackup } from '@server/backup/restoreBackup';
import { parseConfig } from '@server/config';
import { lockDataDirectory } from '@server/dataDirectory';

export const restoreCommand = new Command('restore')
  .description('Replace the database and photos with a backup; the server must be stopped')
  .argument('<directory>', 'a directory that the backup command wrote')
  .action((directory: string) => {
    const config = parseConfig(process.env);
    const releaseLock = lockDataDirectory(config);
    try {
      const replacedDirectory = restoreBackup(path.resolve(directory), config.DATA_DIR);
      process.stdout.write(`Restored the backup into ${config.DATA_DIR}. Start the server.\n`);
      if (replacedDirectory !== null) {
        process.stdout.write(
          `The replaced data is in ${replacedDirectory}. The server deletes it after ${AUTOMATIC_BACKUP_LIFETIME_MS / DAY_MS} days.\n`,
        );
      }
    } finally {
      releaseLock();
    }
  });
