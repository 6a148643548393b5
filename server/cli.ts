import { Command } from 'commander';

import { createOrgCommand } from './commands/createOrg';
import { resetPasswordCommand } from './commands/resetPassword';
import { roadsCommand } from './commands/roads';
import { exitWithError } from './exitWithError';

new Command('admin')
  .description('Administers the Kerteriz server whose data is in DATA_DIR')
  .addCommand(createOrgCommand)
  .addCommand(resetPasswordCommand)
  .addCommand(roadsCommand)
  .parseAsync()
  .catch(exitWithError);
