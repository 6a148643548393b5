import fc from 'fast-check';

import { SECOND_MS } from '@domain/time';

import { startTestServer } from '../support/testServer';
import { COMMON_ACTIONS, FIELD_COMMUNICATION_ACTIONS } from './communicationActions';
import { DISPATCHER_ACTIONS } from './dispatcherActions';
import { ENGAGEMENT_ACTIONS } from './engagementActions';
import { EVENTS } from './events';
import { assertInvariants } from './invariants';
import { scheduleArbitrary } from './schedule';
import { settleWorld, waitForIdleNetwork } from './settle';
import { startWorld } from './world';

/** Longer than the first backoff, so that a failed write is due again at its author's next action. */
const STEP_DURATION_MS = 12 * SECOND_MS;
const WRITE_PATTERN = /^(PATCH|POST|PUT) (?!.*receipt)/;

const ACTIONS_BY_ROLE = {
  dispatcher: { ...COMMON_ACTIONS, ...DISPATCHER_ACTIONS },
  field: { ...COMMON_ACTIONS, ...ENGAGEMENT_ACTIONS, ...FIELD_COMMUNICATION_ACTIONS },
};

/** Each available action appears as many times as its weight. */
function listAvailableActions(world, user) {
  if (user.device.getRow('members', user.member.id)?.status !== 'active') {
    return [];
  }
  const actions = ACTIONS_BY_ROLE[user.member.role];
  return Object.keys(actions).flatMap((name) => {
    const { listTargets, runAction, weight = 1 } = actions[name];
    const targets = listTargets(user, world);
    return targets.length === 0 ? [] : Array(weight).fill({ name, runAction, targets });
  });
}

async function runActionStep(world, user, { choice, requestFault }) {
  const actions = listAvailableActions(world, user);
  if (actions.length === 0) {
    return;
  }
  const { name, runAction, targets } = actions[choice % actions.length];
  const target = targets[Math.floor(choice / actions.length) % targets.length];
  world.trace.push([user.name, name, target?.id, requestFault].filter(Boolean).join(' '));
  if (requestFault !== null) {
    user.device.network[requestFault](WRITE_PATTERN);
  }
  await runAction(user, target);
}

async function runStep(world, step) {
  const user = world.users[step.userIndex];
  world.server.clock.advanceTime(STEP_DURATION_MS);
  if ('event' in step) {
    world.trace.push(`${user.name} ${step.event}`);
    await EVENTS[step.event](world, user, step);
  } else {
    await runActionStep(world, user, step);
  }
  if (step.shouldWaitForNetwork) {
    await waitForIdleNetwork(world);
  }
}

/** Gives every member two offers, so that a schedule's first steps have something to act on. */
async function dispatchMembers(world) {
  const [dispatcher] = world.users;
  await DISPATCHER_ACTIONS.openOperation.runAction(dispatcher, world.memberIds);
  for (const memberId of world.memberIds) {
    await DISPATCHER_ACTIONS.offerTask.runAction(dispatcher, memberId);
  }
  await waitForIdleNetwork(world);
}

async function runSchedule(server, { clockSkewsMs, steps }) {
  const world = await startWorld(server, clockSkewsMs);
  try {
    await dispatchMembers(world);
    for (const step of steps) {
      await runStep(world, step);
    }
    await settleWorld(world);
    await assertInvariants(world);
  } catch (error) {
    throw new Error(`${error.message}\nSteps:\n${world.trace.join('\n')}`, { cause: error });
  } finally {
    await world.stop();
  }
}

/**
 * Rejects at the first schedule that breaks an invariant. `seed` fixes the schedules. The traffic
 * uses real sockets, so its interleaving can differ between runs, and a failure is not shrunk.
 */
export async function runSimulation({ scheduleCount, seed }) {
  const server = await startTestServer();
  try {
    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, (schedule) => runSchedule(server, schedule)),
      { endOnFailure: true, numRuns: scheduleCount, seed, unbiased: true },
    );
  } finally {
    await server.stop();
  }
}
