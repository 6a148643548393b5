import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { runWithConnection } from '@server/backup/connection';

import { createApiClient, getSuccessBody, START } from './apiClient';
import { startServerInDirectory } from './dataDirectory';
import { sendMessage } from './messages';
import { createJpeg, downloadPhoto, uploadPhoto } from './reports';
import { createAcceptedOperation } from './scenarios';
import { spawnServer } from './serverProcess';
import { waitUntil } from './waitUntil';

const MEMBER_COUNT = 10;
const MAX_KILL_DELAY_MS = 300;
/** Keeps each member below the rate limits. */
const WRITE_INTERVAL_MS = 30;

async function seedWriters(dataDirectory) {
  const server = await startServerInDirectory(dataDirectory);
  const { addMember, admin } = await server.createOrganization();
  const members = await Promise.all(Array.from({ length: MEMBER_COUNT }, () => addMember()));
  const { engagements } = await createAcceptedOperation(admin, members);
  await server.stop();
  return {
    admin,
    writers: members.map((member, index) => ({ ...member, engagement: engagements[index] })),
  };
}

async function writeFix(url, { engagement, id, token }) {
  const fix = {
    ...START,
    accuracy_m: 8,
    engagement_id: engagement.id,
    recorded_at: new Date().toISOString(),
  };
  getSuccessBody(await createApiClient(url, token).post('/fixes', { fixes: [fix] }));
  return `${id} ${fix.recorded_at}`;
}

async function writeMessage(url, { org_id, token }) {
  return (await sendMessage(createApiClient(url, token), org_id)).id;
}

/** The id follows the image data, so that each photo's bytes are its own. */
function buildPhotoBytes(jpeg, id) {
  return Buffer.concat([jpeg, Buffer.from(id)]);
}

async function writePhoto(url, writer, jpeg) {
  const id = randomUUID();
  return getSuccessBody(await uploadPhoto({ url }, writer, buildPhotoBytes(jpeg, id), id)).id;
}

const WRITES = { fixes: writeFix, messages: writeMessage, photos: writePhoto };

/** Adds the key of each acknowledged write to `acknowledged`, and kills the server mid-load. */
async function killUnderLoad(server, { acknowledged, jpeg, writers }, killDelayMs) {
  const url = await server.waitForUrl();
  const acknowledgedKinds = new Set();
  const errors = [];
  let isKilled = false;
  const repeatWrite = async (writer, kind) => {
    while (!isKilled) {
      acknowledged[kind].push(await WRITES[kind](url, writer, jpeg));
      acknowledgedKinds.add(kind);
      await sleep(WRITE_INTERVAL_MS);
    }
  };
  const kinds = Object.keys(WRITES);
  const loops = writers.flatMap((writer) =>
    kinds.map((kind) => repeatWrite(writer, kind).catch((error) => errors.push(error))),
  );
  await waitUntil(() => acknowledgedKinds.size === kinds.length || errors.length > 0);
  await sleep(killDelayMs);
  isKilled = true;
  if (errors.length > 0) {
    throw errors[0];
  }
  await Promise.all([server.stopProcess('SIGKILL'), ...loops]);
  return { interruptedCount: errors.length };
}

async function listMissingWrites(url, { acknowledged, admin, jpeg, writers }) {
  const client = createApiClient(url, admin.token);
  const messages = await client.listItems(`/channels/${admin.org_id}/messages`);
  const storedKeys = new Set(messages.map(({ id }) => id));
  for (const { id } of writers) {
    for (const fix of await client.listItems(`/fixes?member_id=${id}`)) {
      storedKeys.add(`${id} ${fix.recorded_at}`);
    }
  }
  for (const [index, id] of acknowledged.photos.entries()) {
    const { bytes } = await downloadPhoto(
      { url },
      writers[index % writers.length],
      `/photos/${id}`,
    );
    if (bytes.equals(buildPhotoBytes(jpeg, id))) {
      storedKeys.add(id);
    }
  }
  return Object.values(acknowledged)
    .flat()
    .filter((key) => !storedKeys.has(key));
}

/** Kills a loaded server `killCount` times, then reads every acknowledged write back through the API. */
export async function runCrashRounds(dataDirectory, killCount, nodeArguments) {
  const state = {
    ...(await seedWriters(dataDirectory)),
    acknowledged: { fixes: [], messages: [], photos: [] },
    jpeg: await createJpeg(),
  };
  const runWithServer = (work) => {
    const server = spawnServer({ DATA_DIR: dataDirectory }, nodeArguments);
    return work(server).finally(() => server.stopProcess('SIGKILL'));
  };
  let interruptedCount = 0;
  for (let index = 0; index < killCount; index += 1) {
    const killDelayMs = (MAX_KILL_DELAY_MS * index) / killCount;
    const round = await runWithServer((server) => killUnderLoad(server, state, killDelayMs));
    interruptedCount += round.interruptedCount;
  }
  const missingKeys = await runWithServer(async (server) =>
    listMissingWrites(await server.waitForUrl(), state),
  );
  const integrity = runWithConnection(dataDirectory, (connection) =>
    connection.pragma('integrity_check', { simple: true }),
  );
  return { acknowledged: state.acknowledged, integrity, interruptedCount, missingKeys };
}
