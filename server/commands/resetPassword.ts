import { Command } from 'commander';
import { z } from 'zod';

import { emailSchema } from '@domain/auth';
import { parseInput } from '@server/core/apiError';
import { writeAsSystem } from '@server/core/transactions';
import { findAccountByEmail } from '@server/db/unscoped';
import { replacePassword } from '@server/features/auth/passwordChanges';
import { hashPassword } from '@server/features/auth/passwords';

import { readNewPassword } from './readPassword';
import { runWithServices } from './runWithServices';

export const resetPasswordCommand = new Command('reset-password')
  .description(
    "Set a member's password and end their sessions; reads the password from a prompt or standard input",
  )
  .requiredOption('--email <email>', "the member's e-mail address")
  .action(async (rawOptions: unknown) => {
    const { email } = parseInput(z.object({ email: emailSchema }), rawOptions);
    await runWithServices(async (services) => {
      const account = findAccountByEmail(services.db, email);
      if (account === undefined) {
        throw new Error(`No account has the email ${email}`);
      }
      const passwordHash = await hashPassword(await readNewPassword('New password'));
      await writeAsSystem(services, account.org_id, (context) => {
        replacePassword(context, account.member_id, passwordHash);
      });
    });
    process.stdout.write(`Set a new password for ${email} and ended their sessions.\n`);
  });
