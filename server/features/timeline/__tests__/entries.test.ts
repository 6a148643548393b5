import { randomUUID } from 'node:crypto';

import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { groupOffers } from '@domain/timeline';
import { createI18n } from '@translations/index';
import { describeTimelineEntry } from '@translations/timelineEntries';
import { writeAsSystem } from '@server/core/transactions';
import { buildHazardZoneInput, INSIDE_ZONE } from '@test/support/hazards';
import { buildMarkerInput, createFeature } from '@test/support/mapFeatures';
import { createReport } from '@test/support/reports';
import { orderEvacuation, startRollCall } from '@test/support/rollCalls';
import {
  createAcceptedOperation,
  createAcceptedTask,
  createTeam,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';
import { PASSWORD } from '@test/support/testServer';

const { t } = createI18n('en');
/** The opening, the grouped offers and two acceptances. */
const SETUP_LINE_COUNT = 4;

const server = setUpServer();
let admin, member, colleague, operation, engagements;
beforeEach(async () => {
  const organization = await server.createOrganization();
  admin = organization.admin;
  member = await organization.addMember({ full_name: 'Elif Kaya' });
  colleague = await organization.addMember({ full_name: 'Can Demir' });
  ({ engagements, operation } = await createAcceptedOperation(admin, [member, colleague]));
  server.clock.advanceTime(SECOND_MS);
});

const listEntries = (query = '') => admin.listItems(`/operations/${operation.id}/timeline${query}`);
const createTask = () =>
  createAcceptedTask(admin, member, { operation_id: operation.id, title: 'Roof' });

async function listLines(startIndex = SETUP_LINE_COUNT) {
  const members = await admin.listItems('/members');
  const getMemberName = (memberId) => members.find(({ id }) => id === memberId)?.full_name;
  return groupOffers(await listEntries())
    .slice(startIndex)
    .map((entry) => describeTimelineEntry(t, entry, getMemberName));
}

test('the offers of one dispatch are described together', async () => {
  const lines = await listLines(0);
  expect(lines.slice(0, 2)).toEqual(['Operation opened by Deniz Aksoy', '2 members paged']);
});

test('only a status entered by radio names the dispatcher', async () => {
  const { task } = await createTask();
  await admin.post(`/tasks/${task.id}/status`, { status: 'en_route' });
  await member.post(`/tasks/${task.id}/status`, { status: 'completed' });
  expect(await listLines()).toEqual([
    '“Roof” offered to Elif Kaya',
    'Elif Kaya accepted “Roof”',
    'Elif Kaya is en route for “Roof” · By radio, entered by Deniz Aksoy',
    'Elif Kaya completed “Roof”',
  ]);
});

test('closing is a single entry', async () => {
  await admin.post(`/operations/${operation.id}/close`);
  expect(await listLines()).toEqual(['Operation closed by Deniz Aksoy']);
});

test.each([
  [
    'Elif Kaya left “Roof”',
    ({ engagement }) => member.post(`/engagements/${engagement.id}/end`, {}),
  ],
  ['Elif Kaya left the operation', () => member.post(`/engagements/${engagements[0].id}/end`, {})],
  [
    '“Roof” cancelled for Elif Kaya',
    ({ task }) => admin.post(`/tasks/${task.id}/status`, { status: 'cancelled' }),
  ],
  [
    '“Roof” reassigned from Elif Kaya to Can Demir',
    ({ task }) =>
      admin.post(`/tasks/${task.id}/reassign`, { assignee_id: colleague.id, id: randomUUID() }),
  ],
  [
    'Elif Kaya requested backup of 2',
    ({ task }) => member.post('/backup-requests', { count: 2, id: randomUUID(), task_id: task.id }),
  ],
  ['Report from Elif Kaya', () => createReport(member, { operation_id: operation.id })],
  [
    'Marker “Gate” placed',
    () => createFeature(admin, buildMarkerInput({ label: 'Gate', operation_id: operation.id })),
  ],
  [
    'Alert from Deniz Aksoy: Wind',
    () => admin.post('/alerts', { body: 'Wind', id: randomUUID(), level: 'info' }),
  ],
  ['Deniz Aksoy ordered an evacuation', () => orderEvacuation(admin, operation)],
  ['SOS from Elif Kaya', () => member.post('/sos', { id: randomUUID() })],
])('records: %s', async (expectedLine, performAction) => {
  await performAction(await createTask());
  expect(await listLines()).toContain(expectedLine);
});

test('records a roll call answer', async () => {
  const rollCall = await startRollCall(admin, operation);
  await member.post(`/roll-calls/${rollCall.id}/answer`, { ok: true });
  expect(await listLines()).toEqual([
    'Deniz Aksoy started a roll call',
    'Roll call: Elif Kaya is OK',
  ]);
});

test('records a hazard entry', async () => {
  await createFeature(admin, buildHazardZoneInput({ label: 'Gas' }));
  await uploadFix(server, member, engagements[0], INSIDE_ZONE);
  expect(await listLines()).toEqual(['Elif Kaya is inside hazard zone “Gas”']);
});

test('records lost and restored contact', async () => {
  server.clock.advanceTime(10 * MINUTE_MS);
  await server.runJobs();
  await uploadFix(server, member, engagements[0]);
  expect(await listLines()).toEqual(
    expect.arrayContaining(['Contact lost with Elif Kaya', 'Contact restored with Elif Kaya']),
  );
});

test('omits an alert to a team that has no member in the operation', async () => {
  const team = await createTeam(admin);
  await admin.post('/alerts', { body: 'Drill', id: randomUUID(), level: 'info', team_id: team.id });
  expect(await listLines()).toEqual([]);
});

test('a deleted member is described as a former member', async () => {
  await member.delete('/me', { password: PASSWORD });
  expect(await listLines(0)).toContain('Former member joined the operation');
});

describe('a status that arrives late', () => {
  let occurredAt, lastEntryId;
  beforeEach(async () => {
    const { task } = await createTask();
    occurredAt = server.clock.getTimestamp();
    server.clock.advanceTime(MINUTE_MS);
    await createReport(colleague, { operation_id: operation.id });
    const entries = await listEntries();
    lastEntryId = entries.at(-1).id;
    await member.post(`/tasks/${task.id}/status`, { status: 'en_route', updated_at: occurredAt });
  });

  test('is ordered by when it occurred', async () => {
    const entries = await listEntries();
    expect(entries.slice(-2)).toMatchObject([
      { kind: 'task_en_route', occurred_at: occurredAt },
      { kind: 'report_sent' },
    ]);
  });

  test('follows the previous last entry with order=received', async () => {
    expect(await listEntries(`?order=received&after=${lastEntryId}`)).toMatchObject([
      { kind: 'task_en_route' },
    ]);
  });

  test('keeps its position across pages', async () => {
    expect(await listEntries('?limit=1')).toEqual(await listEntries());
  });
});

test.each(["UPDATE main.timeline_entries SET text = ''", 'DELETE FROM main.timeline_entries'])(
  'the database refuses %s',
  async (sql) => {
    await expect(
      writeAsSystem(server.services, operation.org_id, ({ db, orgId }) =>
        db.execute(`${sql} WHERE org_id = ?`, orgId),
      ),
    ).rejects.toMatchObject({
      message: 'timeline_entries is append-only',
    });
  },
);
