import assert from 'node:assert/strict';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { MINUTE_MS } from '@domain/time';

import { waitUntil } from '../support/waitUntil';
import { EVENTS, setMemberStatus } from './events';

/** Generous, so that only a real fault reaches it, also on an overloaded machine. */
export const SETTLE_TIMEOUT_MS = 2 * MINUTE_MS;
const IDLE_ITERATION_COUNT = 12;

/** Only paces the steps: returning early makes them overlap, which is a valid schedule too. */
export async function waitForIdleNetwork({ users }) {
  let idleCount = 0;
  while (idleCount < IDLE_ITERATION_COUNT) {
    await yieldToEventLoop();
    idleCount = users.some(({ device }) => device.network.hasPendingRequest()) ? 0 : idleCount + 1;
  }
}

/** Retries `assertState` until it passes. After the timeout it throws the assertion's own error. */
export async function waitForAssertion(assertState) {
  const hasPassed = () =>
    assertState().then(
      () => true,
      () => false,
    );
  await waitUntil(hasPassed, SETTLE_TIMEOUT_MS).catch(assertState);
}

function isSettled({ device, isSharingEnabled, member }) {
  const { deviceStatus, outbox } = device.getState();
  return (
    deviceStatus.connection === 'online' &&
    device.getRow('members', member.id)?.status === 'active' &&
    outbox.items.every(({ state }) => state === 'refused') &&
    (outbox.fixCount === 0 || !isSharingEnabled)
  );
}

function describeOutbox({ device, name }) {
  const { deviceStatus, outbox } = device.getState();
  return `${name} is ${deviceStatus.connection} with ${JSON.stringify(outbox)}`;
}

/** Confirms the writes that waited too long. Reconnecting skips backoffs, which run in real time. */
async function retryWrites({ device }) {
  for (const { id } of device.listOutboxItems().filter(({ state }) => state === 'unconfirmed')) {
    await device.runCommand('retryUnsentItem', id);
  }
  await device.goOffline();
  await device.goOnline();
}

/** Ends every fault, and waits until each Outbox holds only refused writes. */
export async function settleWorld(world) {
  for (const user of world.users) {
    user.device.network.clearFaults();
    if (user.status !== 'active') {
      await setMemberStatus(world, user, 'active');
    }
    if (user.isOffline) {
      user.device.restoreNetwork();
    }
  }
  await waitForAssertion(async () => {
    await waitForIdleNetwork(world);
    const unsettledUsers = world.users.filter((user) => !isSettled(user));
    const descriptions = unsettledUsers.map(describeOutbox);
    await Promise.all(unsettledUsers.map(retryWrites));
    await waitForIdleNetwork(world);
    assert.ok(world.users.every(isSettled), `Unsettled devices: ${descriptions.join('\n')}`);
  });
  await EVENTS.deliverDelayedRequests(world);
}
