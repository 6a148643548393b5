import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';

/** Never an argument, which other users of the host could read in the process list. */
export async function readPassword(message: string): Promise<string> {
  if (process.stdin.isTTY) {
    return promptPassword({ mask: true, message }, { output: process.stderr });
  }
  const input = await text(process.stdin);
  return input.split(/\r?\n/)[0] ?? '';
}
