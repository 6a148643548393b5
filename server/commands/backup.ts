import path from 'node:path';
import { Command } from 'commander';

import { createBackup } from '@server/backup/createBackup';
import { parseConfig } from '@server/config';

export const backupCommand = new Command('backup')
  .description('Copy the database and its photos; the server may keep running')
  .argument('<directory>', 'a new or empty directory')
  .action((directory: string) => {
    const outputDirectory = path.resolve(directory);
    const { missingPhotoPaths, photoCount } = createBackup(
      parseConfig(process.env).DATA_DIR,
      outputDirectory,
    );
    process.stdout.write(
      `Backed up the database and its photos (${photoCount}) to ${outputDirectory}.\n`,
    );
    if (missingPhotoPaths.length > 0) {
      throw new Error(
        `The backup can be restored, but these photos are missing from DATA_DIR:\n${missingPhotoPaths.join('\n')}`,
      );
    }
  });
