import { Command } from 'commander';

import { backupCommand } from './commands/backup';
import { createOrgCommand } from './commands/createOrg';
import { resetPasswordCommand } from './commands/resetPassword';
import { restoreCommand } from './commands/restore';
import { roadsCommand } from './commands/roads';
import { exitWithError } from './exitWithError';

new Command('admin')
  .description('Administers the Kerteriz server whose data is in DATA_DIR')
  .addCommand(backupCommand)
  .addCommand(createOrgCommand)
  .addCommand(resetPasswordCommand)
  .addCommand(restoreCommand)
  .addCommand(roadsCommand)
  .parseAsync()
  .catch(exitWithError);
