import { parseConfig } from '@server/config';
import { openDatabase } from '@server/dataDirectory';

import { startTestServer } from './testServer';

/** A test server whose database and photos are files in `dataDirectory`, which outlives it. */
export function startServerInDirectory(dataDirectory, port = '0') {
  const environment = { DATA_DIR: dataDirectory, PORT: port };
  return startTestServer({ db: openDatabase(parseConfig(environment)), environment });
}
