import { randomUUID } from 'node:crypto';

import { buildOperationInput, buildTaskInput, getSuccessBody, START } from './apiClient';

/** A new organization with its admin and one field member, whose fields are `memberFields`. */
export async function createOrganizationWithMember(server, memberFields?) {
  const organization = await server.createOrganization();
  const member = await organization.addMember(memberFields);
  return { admin: organization.admin, member, organization };
}

// Setup steps that go through the public API and throw if it refuses.

export async function createTeam(admin, overrides = {}) {
  return getSuccessBody(
    await admin.post('/teams', {
      color: '#F97316',
      id: randomUUID(),
      name: 'Engine 1',
      ...overrides,
    }),
  );
}

export async function openOperation(dispatcher, overrides = {}) {
  return getSuccessBody(await dispatcher.post('/operations', buildOperationInput(overrides)));
}

export async function offerTask(dispatcher, assignee, overrides = {}) {
  const task = getSuccessBody(await dispatcher.post('/tasks', buildTaskInput(assignee, overrides)));
  const [engagement] = await dispatcher.listItems(`/engagements?task_id=${task.id}`);
  return { engagement, task };
}

export async function acceptOffer(member, engagement, overrides = {}) {
  return getSuccessBody(
    await member.post(`/engagements/${engagement.id}/respond`, { accept: true, ...overrides }),
  );
}

export async function createAcceptedTask(dispatcher, assignee, overrides = {}) {
  const { engagement, task } = await offerTask(dispatcher, assignee, overrides);
  return { engagement: await acceptOffer(assignee, engagement), task };
}

/** Returns the operation and the members' engagements, in the order of `members`. */
export async function createAcceptedOperation(dispatcher, members, overrides = {}) {
  const operation = await openOperation(dispatcher, {
    member_ids: members.map(({ id }) => id),
    ...overrides,
  });
  const offers = await dispatcher.listItems(`/engagements?operation_id=${operation.id}`);
  const engagements = await Promise.all(
    members.map((member) =>
      acceptOffer(
        member,
        offers.find(({ member_id }) => member_id === member.id),
      ),
    ),
  );
  return { engagements, operation };
}

export function buildFix(server, engagement, overrides = {}) {
  return {
    accuracy_m: 8,
    engagement_id: engagement.id,
    recorded_at: server.clock.getTimestamp(),
    ...START,
    ...overrides,
  };
}

/** Uploads one fix and returns `{ stored, dropped }`. */
export async function uploadFix(server, member, engagement, overrides = {}) {
  return getSuccessBody(
    await member.post('/fixes', { fixes: [buildFix(server, engagement, overrides)] }),
  );
}
