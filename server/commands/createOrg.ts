import { Command } from 'commander';
import { z } from 'zod';

import { emailSchema } from '@domain/auth';
import { fullNameSchema } from '@domain/members';
import { organizationNameSchema } from '@domain/organizations';
import { parseInput } from '@server/core/apiError';
import { hashPassword } from '@server/features/auth/passwords';
import { createOrganization } from '@server/features/organizations/createOrganization';

import { readNewPassword } from './readPassword';
import { runWithServices } from './runWithServices';

const optionsSchema = z.object({
  adminEmail: emailSchema,
  adminName: fullNameSchema,
  json: z.boolean().default(false),
  name: organizationNameSchema,
});

export const createOrgCommand = new Command('create-org')
  .description(
    "Create an organization and its admin; reads the admin's password from a prompt or standard input",
  )
  .requiredOption('--name <name>', "the organization's name")
  .requiredOption('--admin-name <name>', "the admin's full name")
  .requiredOption('--admin-email <email>', "the admin's e-mail address")
  .option('--json', 'print {id, join_code} as JSON')
  .action(async (rawOptions: unknown) => {
    const options = parseInput(optionsSchema, rawOptions);
    const password = await readNewPassword("Admin's password");
    const account = {
      email: options.adminEmail,
      full_name: options.adminName,
      passwordHash: await hashPassword(password),
    };
    const { organization } = await runWithServices((services) =>
      createOrganization(services, options.name, account),
    );
    const { id, join_code, name } = organization;
    const output = options.json
      ? JSON.stringify({ id, join_code })
      : `Created ${name}. Members register with the code ${String(join_code)}.`;
    process.stdout.write(`${output}\n`);
  });
