import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { z } from 'zod';

import { newPasswordSchema } from '@domain/auth';
import { parseInput } from '@server/core/apiError';

/** Never an argument, which other users of the host could read in the process list. */
async function readPassword(message: string): Promise<string> {
  if (process.stdin.isTTY) {
    return promptPassword({ mask: true, message }, { output: process.stderr });
  }
  const input = await text(process.stdin);
  return input.split(/\r?\n/)[0] ?? '';
}

export async function readNewPassword(message: string): Promise<string> {
  const input = { password: await readPassword(message) };
  return parseInput(z.object({ password: newPasswordSchema }), input).password;
}
