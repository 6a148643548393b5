import { updateRow } from '@server/core/rowWrites';
import { writeAsSystem } from '@server/core/transactions';
import { setUpServer } from '@test/support/serverFixture';

const server = setUpServer();
let organization, members;
beforeAll(async () => {
  organization = await server.createOrganization();
});
beforeEach(async () => {
  members = await Promise.all([1, 2, 3].map(() => organization.addMember({ full_name: 'Before' })));
});

function submitRename(member, afterUpdate?, options?) {
  return writeAsSystem(
    server.services,
    organization.id,
    (context) => {
      updateRow(context, 'members', member.id, { full_name: 'After' });
      afterUpdate?.();
    },
    options,
  );
}

function readNames() {
  return members.map(({ id }) =>
    server.db.queryValue('SELECT full_name FROM main.members WHERE id = ?', id),
  );
}

function throwError() {
  throw new Error('Job failed');
}

/** Leaves a deferred foreign key violation, which makes COMMIT fail. */
function breakCommit() {
  server.db.execute('PRAGMA defer_foreign_keys = ON');
  server.db.execute("UPDATE main.members SET team_id = 'missing' WHERE id = ?", members[1].id);
}

/** Submits three jobs in one turn. Returns their outcomes and the ids of the rows that were announced. */
async function runBatch(afterSecondUpdate) {
  const changedIds = [];
  const recordChange = ({ row }) => changedIds.push(row.id);
  server.services.events.on('rowChanged', recordChange);
  const results = await Promise.allSettled([
    submitRename(members[0]),
    submitRename(members[1], afterSecondUpdate),
    submitRename(members[2]),
  ]);
  server.services.events.off('rowChanged', recordChange);
  return { changedIds, statuses: results.map(({ status }) => status) };
}

test('a failing job is rolled back and the others are stored', async () => {
  const { statuses } = await runBatch(throwError);
  expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(readNames()).toEqual(['After', 'Before', 'After']);
});

test('a failing job emits no event', async () => {
  const { changedIds } = await runBatch(throwError);
  expect(changedIds).toEqual([members[0].id, members[2].id]);
});

test('a failing commit rejects every job of the turn and emits no event', async () => {
  expect(await runBatch(breakCommit)).toEqual({
    changedIds: [],
    statuses: ['rejected', 'rejected', 'rejected'],
  });
  expect(readNames()).toEqual(['Before', 'Before', 'Before']);
});

test('no job is stored after SQLite rolls back the whole transaction', async () => {
  const { statuses } = await runBatch(() => {
    server.db.execute('ROLLBACK');
    throwError();
  });
  expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
  expect(readNames()).toEqual(['Before', 'Before', 'Before']);
});

test('the event and the reply follow the commit', async () => {
  const transactionStates = [];
  const recordState = () => transactionStates.push(server.db.isInTransaction());
  server.services.events.once('rowChanged', recordState);
  await submitRename(members[0], recordState).then(recordState);
  expect(transactionStates).toEqual([true, false, false]);
});

test('a bulk job emits its events after those of earlier jobs', async () => {
  const changedIds = [];
  const recordChange = ({ row }) => changedIds.push(row.id);
  server.services.events.on('rowChanged', recordChange);
  await Promise.all([
    submitRename(members[0]),
    submitRename(members[1], undefined, { isBulk: true }),
  ]);
  server.services.events.off('rowChanged', recordChange);
  expect(changedIds).toEqual([members[0].id, members[1].id]);
});

test('a failing bulk job is rolled back alone', async () => {
  await Promise.allSettled([
    submitRename(members[0]),
    submitRename(members[1], throwError, { isBulk: true }),
    submitRename(members[2]),
  ]);
  expect(readNames()).toEqual(['After', 'Before', 'After']);
});

describe('with ten low-priority jobs waiting', () => {
  const submitLowPriorityJobs = (work) =>
    Array.from({ length: 10 }, () =>
      server.services.writeQueue.submitJob(work, { isLowPriority: true }),
    );

  test('a later job is stored before they have all run', async () => {
    const work = jest.fn();
    const jobs = submitLowPriorityJobs(work);
    await submitRename(members[0]);
    expect(work.mock.calls.length).toBeLessThan(10);
    await Promise.all(jobs);
  });

  test('they run in submission order', async () => {
    let runCount = 0;
    const results = await Promise.all(submitLowPriorityJobs(() => (runCount += 1)));
    expect(results).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('flushJobs runs them all', async () => {
    const work = jest.fn();
    const jobs = submitLowPriorityJobs(work);
    server.services.writeQueue.flushJobs();
    expect(work).toHaveBeenCalledTimes(10);
    await Promise.all(jobs);
  });
});
