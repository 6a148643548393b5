import assert from 'node:assert/strict';

import { COLLECTION_NAMES } from '@domain/sync';
import { MINUTE_MS } from '@domain/time';
import { readAsSystem } from '@server/core/transactions';

import { getSuccessBody } from '../support/apiClient';
import { waitForAssertion } from './settle';

const TABLE_NAMES = [...COLLECTION_NAMES, 'fixes', 'sharing_pauses'];
/** These reach devices in position and contact frames, not as row changes. */
const LIVE_UNIT_FIELDS = {
  contact_at: null,
  device_report: null,
  lat: null,
  lng: null,
  recorded_at: null,
};
/** Another user's write, or another of the same user, can have the same effect as these. */
const SHARED_EFFECT_COMMANDS = ['acknowledgeSos', 'changeTaskStatus', 'leaveEngagement'];
const MAX_CLOCK_ERROR_MS = MINUTE_MS;

function readTables({ admin, server }, tableNames) {
  return readAsSystem(server.services, admin.org_id, ({ db }) =>
    Object.fromEntries(tableNames.map((name) => [name, db.queryRows(`SELECT * FROM ${name}`)])),
  );
}

function assertWritesStoredOnce({ device, name, writes }, rows) {
  for (const write of writes) {
    const storedCount = write.countStored(rows);
    const refusedItem = device.listOutboxItems().find(({ id }) => write.itemIds.includes(id));
    const message = `${name}: ${write.name} is stored ${storedCount} times, refusal: ${refusedItem?.error_code}`;
    if (!refusedItem) {
      assert.equal(storedCount, 1, message);
    } else if (!SHARED_EFFECT_COMMANDS.includes(write.name)) {
      assert.equal(storedCount, 0, message);
    }
  }
}

function isWithinRecordedConsent({ engagement_id, recorded_at }, memberId, rows) {
  const { accepted_at, ended_at, member_id } = rows.engagements.find(
    ({ id }) => id === engagement_id,
  );
  const isPaused = rows.sharing_pauses.some(
    (pause) =>
      pause.member_id === memberId &&
      pause.started_at < recorded_at &&
      (pause.ended_at === null || recorded_at < pause.ended_at),
  );
  const isEngaged =
    accepted_at !== null && accepted_at <= recorded_at && recorded_at <= (ended_at ?? recorded_at);
  return member_id === memberId && isEngaged && !isPaused;
}

function assertFixesConsented({ member, name, readings }, rows) {
  for (const fix of rows.fixes.filter(({ member_id }) => member_id === member.id)) {
    const reading = readings.find(({ lat }) => lat === fix.lat);
    const subject = `${name}: the fix of reading ${readings.indexOf(reading)}`;
    assert.ok(reading?.isConsented, `${subject} was recorded without the member's consent`);
    assert.ok(
      isWithinRecordedConsent(fix, member.id, rows),
      `${subject} is outside the recorded consent`,
    );
    const errorMs = Date.parse(fix.recorded_at) - reading.emittedAtMs;
    // A device redates only the fixes that certainly followed a forward step, so others stay late.
    assert.ok(
      errorMs > -MAX_CLOCK_ERROR_MS && (reading.isClockAhead || errorMs < MAX_CLOCK_ERROR_MS),
      `${subject} is misdated by ${errorMs} ms`,
    );
  }
}

function assertFixesStoredOnce({ isSharingEnabled, member, name, readings }, rows) {
  for (const [index, { isClockAhead, lat, queuedFix }] of readings.entries()) {
    const storedCount = rows.fixes
      .filter((fix) => fix.member_id === member.id && fix.lat === lat)
      // An SOS does not wait for the sync, so its copy of a redated fix keeps the original stamp.
      .filter(({ recorded_at }) => !isClockAhead || recorded_at !== queuedFix?.recorded_at).length;
    // Queued fixes wait while sharing is off, and the server drops those dated in the future.
    const isRequired =
      queuedFix &&
      isSharingEnabled &&
      !isClockAhead &&
      isWithinRecordedConsent(queuedFix, member.id, rows);
    assert.ok(
      isRequired ? storedCount === 1 : storedCount <= 1,
      `${name}: the fix of reading ${index} is stored ${storedCount} times`,
    );
  }
}

function toComparableTable(collectionName, rows) {
  return Object.fromEntries(
    rows
      .filter(({ deleted_at }) => !deleted_at)
      .map((row) => [row.id, { ...row, ...(collectionName === 'units' && LIVE_UNIT_FIELDS) }]),
  );
}

async function assertStoreEqualsServer(world, { device, member, name }) {
  const snapshot = getSuccessBody(await member.get('/sync'));
  // A snapshot has only each channel's newest messages. Older ones that the device holds must match too.
  snapshot.messages.push(
    ...readTables(world, ['messages']).messages.filter(({ id }) => device.getRow('messages', id)),
  );
  for (const collectionName of COLLECTION_NAMES) {
    const key = `${collectionName} of ${name}`;
    assert.deepEqual(
      { [key]: toComparableTable(collectionName, device.listRows(collectionName)) },
      { [key]: toComparableTable(collectionName, snapshot[collectionName] ?? []) },
    );
  }
}

/** Call it on a settled world. It requests no sync, so the last changes must arrive by socket. */
export async function assertInvariants(world) {
  await waitForAssertion(() =>
    Promise.all(world.users.map((user) => assertStoreEqualsServer(world, user))),
  );
  const rows = readTables(world, TABLE_NAMES);
  for (const user of world.users) {
    assertWritesStoredOnce(user, rows);
    assertFixesConsented(user, rows);
    assertFixesStoredOnce(user, rows);
  }
  assert.deepEqual(world.statusMonitor.regressions, []);
}
