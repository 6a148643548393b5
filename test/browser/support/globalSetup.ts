import { CHROMIUM_COMMANDS, findChromiumPath } from './chromium';
import { buildTestEntry } from './testBuild';

function describeMissingChromium() {
  const { CHROMIUM_PATH } = process.env;
  const cause = CHROMIUM_PATH
    ? `CHROMIUM_PATH (${CHROMIUM_PATH}) does not exist`
    : `none of ${CHROMIUM_COMMANDS.join(', ')} is on PATH`;
  return `The browser tests did not run: ${cause}.\nInstall Chromium, or set CHROMIUM_PATH to its executable.`;
}

export default async function setUpBrowserTests() {
  if (findChromiumPath() === undefined) {
    // Playwright would print a thrown error with a stack trace and a code frame.
    console.error(describeMissingChromium());
    process.exit(1);
  }
  await buildTestEntry();
}
