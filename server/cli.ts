import { Command } from 'commander';

import { createOrgCommand } from './commands/createOrg';
import { exitWithError } from './exitWithError';

new Command('admin')
  .description('Administers the Kerteriz server whose data is in DATA_DIR')
  .addCommand(createOrgCommand)
  .parseAsync()
  .catch(exitWithError);
