import {
  createAcceptedOperation,
  createAcceptedTask,
  createOrganizationWithMember,
  uploadFix,
} from '@test/support/scenarios';
import { setUpServer } from '@test/support/serverFixture';

const STATEMENT_METHODS = ['execute', 'queryColumn', 'queryRow', 'queryRows', 'queryValue'];
const HISTORY_ACCESS_PATTERN =
  /^(SCAN|SEARCH) (main\.)?(engagements|fixes|idempotency_keys|operations|sharing_pauses|tasks)\b/;

const server = setUpServer();
let admin, member;
beforeAll(async () => {
  ({ admin, member } = await createOrganizationWithMember(server));
});

/** The plan steps by which the statements of `sendRequests` access tables that grow with history. */
async function listPlanSteps(sendRequests) {
  const spies = STATEMENT_METHODS.map((method) => jest.spyOn(server.db, method));
  await sendRequests();
  // The plan of an INSERT lists child tables that are read only while a foreign key is violated.
  const calls = spies.flatMap((spy) => spy.mock.calls).filter(([sql]) => !sql.startsWith('INSERT'));
  jest.restoreAllMocks();
  return calls
    .flatMap(([sql, ...parameters]) =>
      server.db.queryRows(`EXPLAIN QUERY PLAN ${sql}`, ...parameters),
    )
    .map(({ detail }) => detail)
    .filter((step) => HISTORY_ACCESS_PATTERN.test(step));
}

test.each([
  ['/operations', 'operations_by_age'],
  ['/operations?status=open', 'operations_by_status'],
  ['/tasks', 'tasks_by_age'],
  ['/tasks?status=offered', 'tasks_by_status'],
  ['/tasks?assignee_id=:id', 'tasks_by_assignee'],
  ['/tasks?operation_id=:id', 'tasks_by_operation'],
  ['/tasks?operation_id=:id&status=completed', 'tasks_by_operation'],
  ['/tasks?assignee_id=:id&status=completed', 'tasks_by_assignee_status'],
  ['/engagements', 'engagements_by_age'],
  ['/engagements?operation_id=:id&state=ended', 'engagements_by_operation'],
  ['/engagements?state=offered', 'engagements_by_state'],
  ['/engagements?member_id=:id', 'engagements_by_member'],
  ['/engagements?operation_id=:id', 'engagements_by_operation'],
  ['/fixes?member_id=:id', 'sqlite_autoindex_fixes_1'],
])("a dispatcher's GET %s uses %s", async (path, indexName) => {
  const steps = await listPlanSteps(() => admin.get(path.replace(':id', member.id)));
  expect(steps).toEqual([expect.stringContaining(`INDEX ${indexName} (`)]);
});

test.each([
  ['/tasks', 'tasks_by_assignee'],
  ['/engagements', 'engagements_by_member'],
  ['/engagements?state=offered', 'engagements_by_member_state'],
  ['/sync', 'tasks_by_finish'],
  ['/sync', 'tasks_by_assignee_seq'],
  ['/sync', 'engagements_by_member_state'],
  ['/sync', 'engagements_by_member_seq'],
  ['/sync', 'operations_by_status'],
])("a field member's GET %s uses %s", async (path, indexName) => {
  const steps = await listPlanSteps(() => member.get(path));
  expect(steps).toContainEqual(expect.stringContaining(`INDEX ${indexName} (`));
});

test.each(['tasks_by_finish', 'tasks_undismissed', 'engagements_by_state'])(
  "a dispatcher's snapshot uses %s",
  async (indexName) => {
    const steps = await listPlanSteps(() => admin.get('/sync'));
    expect(steps).toContainEqual(expect.stringContaining(`INDEX ${indexName} (`));
  },
);

test('an incremental sync reads only rows after its cursor', async () => {
  const { cursor } = (await member.get('/sync')).body;
  const steps = await listPlanSteps(() => member.get(`/sync?cursor=${cursor}`));
  expect(steps).not.toEqual([]);
  // engagements_accepted is one lookup for each changed channel or message.
  expect(steps.filter((step) => !/seq>\?|engagements_accepted/.test(step))).toEqual([]);
});

test('account deletion reads only the stored replies that hold personal data', async () => {
  const leavingMember = await server.addMember(admin.org_id);
  const steps = await listPlanSteps(() => leavingMember.delete('/me'));
  expect(steps).toContainEqual(expect.stringContaining('idempotency_keys_with_personal_data'));
});

test("no write reads an organization's or a member's whole history", async () => {
  const steps = await listPlanSteps(async () => {
    const { engagements, operation } = await createAcceptedOperation(admin, [member]);
    const { task } = await createAcceptedTask(admin, member, { operation_id: operation.id });
    await uploadFix(server, member, engagements[0]);
    await member.post(
      `/tasks/${task.id}/status`,
      { status: 'completed' },
      { 'Idempotency-Key': 'a' },
    );
    await member.post(`/engagements/${engagements[0].id}/end`);
    await admin.post(`/operations/${operation.id}/close`);
  });
  const unboundedPattern = /^SCAN|\(org_id=\?( AND (member|assignee)_id=\?)?\)/;
  expect(steps).not.toEqual([]);
  expect(steps.filter((step) => unboundedPattern.test(step))).toEqual([]);
});
