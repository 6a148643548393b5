import { setTimeout as sleep } from 'node:timers/promises';

import { NO_ETA } from '@domain/eta';
import { getTarget } from '@domain/geo';
import { getSuccessBody, START, TARGET } from '@test/support/apiClient';
import {
  createAcceptedTask,
  createOrganizationWithMember,
  uploadFix,
} from '@test/support/scenarios';
import { startTestServer } from '@test/support/testServer';
import { waitUntil } from '@test/support/waitUntil';

import { ETA_BATCH_INTERVAL_MS } from '../etaScheduler';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const NEW_TARGET = { target_lat: 57.71, target_lng: 11.98 };

let engagement, findRoute, member, nowMs, organization, server, task;

const buildEstimate = (from, to) => ({
  distanceMeters: 1760,
  durationSeconds: 175,
  isApproximate: false,
  path: [from, to],
});
const getTask = async (id = task.id) => getSuccessBody(await member.get(`/tasks/${id}`));
const getRoute = async () => getSuccessBody(await member.get(`/tasks/${task.id}/route`));
const setStatus = async (caller, status) =>
  getSuccessBody(await caller.post(`/tasks/${task.id}/status`, { status }));
const setSharing = async (isEnabled) =>
  getSuccessBody(await member.patch('/me', { sharing_enabled: isEnabled }));
const moveTarget = async () =>
  getSuccessBody(await organization.admin.patch(`/tasks/${task.id}`, NEW_TARGET));

function sendFix({ elapsedMs = 1, metersNorth = 0 } = {}) {
  nowMs += elapsedMs;
  return uploadFix(server, member, engagement, {
    lat: START.lat + metersNorth / METERS_PER_LATITUDE_DEGREE,
  });
}

function waitForCurrentEta(id = task.id) {
  return waitUntil(async () => {
    const row = await getTask(id);
    return row.eta_updated_at === server.clock.getTimestamp() && row;
  });
}

/** Blocks the router's next call. The returned function resolves it and waits for any resulting write. */
function blockNextRoute() {
  let resolveRoute;
  findRoute.mockImplementationOnce(
    (from, to) =>
      new Promise((resolve) => {
        resolveRoute = () => resolve(buildEstimate(from, to));
      }),
  );
  return async () => {
    resolveRoute();
    await sleep(ETA_BATCH_INTERVAL_MS);
    await server.services.writeQueue.submitJob(() => null);
  };
}

beforeEach(async () => {
  nowMs = Date.now();
  findRoute = jest.fn(async (from, to) => buildEstimate(from, to));
  const clock = { getTimestamp: () => new Date(nowMs).toISOString(), now: () => nowMs };
  server = await startTestServer({ clock, router: { findRoute } });
  ({ member, organization } = await createOrganizationWithMember(server));
  ({ engagement, task } = await createAcceptedTask(organization.admin, member));
});
afterEach(() => server.stop());

describe('the first fix', () => {
  test('gives the task and its unit a road ETA', async () => {
    await sendFix();
    const expected = { eta_approx: false, eta_distance_m: 1760, eta_seconds: 175 };
    expect(await waitForCurrentEta()).toMatchObject(expected);
    expect(await member.listItems('/units')).toMatchObject([expected]);
  });

  test('gives an approximate ETA when the router fails', async () => {
    findRoute.mockRejectedValue(new Error('Corrupt tile'));
    await sendFix();
    expect(await waitForCurrentEta()).toMatchObject({ eta_approx: true, eta_distance_m: 1161 });
  });

  test('gets a road ETA at the next refresh after the router recovers', async () => {
    findRoute.mockRejectedValueOnce(new Error('Corrupt tile'));
    await sendFix();
    await waitForCurrentEta();
    await sendFix({ elapsedMs: 120_000 });
    expect(await waitForCurrentEta()).toMatchObject({ eta_approx: false });
  });

  test('is answered before a hanging router times out', async () => {
    blockNextRoute();
    expect(await sendFix()).toMatchObject({ stored: 1 });
    expect(await getTask()).toMatchObject(NO_ETA);
    expect(await waitForCurrentEta()).toMatchObject({ eta_approx: true });
  });
});

describe('an existing ETA', () => {
  beforeEach(async () => {
    await sendFix();
    await waitForCurrentEta();
  });

  test.each([
    [{ metersNorth: 199 }, 0],
    [{ metersNorth: 201 }, 1],
    [{ elapsedMs: 119_999 }, 0],
    [{ elapsedMs: 120_000 }, 1],
  ])('after a fix with %j is recomputed %i times', async (fix, expectedCount) => {
    findRoute.mockClear();
    await sendFix(fix);
    expect(findRoute).toHaveBeenCalledTimes(expectedCount);
  });

  test('is recomputed after 2 minutes with no new fix', async () => {
    nowMs += 120_000;
    await waitForCurrentEta();
    expect(findRoute).toHaveBeenCalledTimes(2);
  });

  test('is recomputed after a server restart with no new fix', async () => {
    await server.restart();
    await waitUntil(() => findRoute.mock.calls.length === 2);
    expect(findRoute).toHaveBeenLastCalledWith(START, getTarget(TARGET), expect.anything());
  });

  test('is recomputed at once when the target moves', async () => {
    await moveTarget();
    expect(findRoute).toHaveBeenLastCalledWith(START, getTarget(NEW_TARGET), expect.anything());
  });

  test('is kept when the task goes en route', async () => {
    expect(await setStatus(member, 'en_route')).toMatchObject({ eta_seconds: 175 });
  });

  test("is computed for a second task from the unit's known position", async () => {
    const { task: secondTask } = await createAcceptedTask(organization.admin, member);
    expect(await waitForCurrentEta(secondTask.id)).toMatchObject({ eta_seconds: 175 });
  });

  test.each([
    ['arrival', () => setStatus(member, 'on_scene')],
    ['completion', () => setStatus(member, 'completed')],
    ['cancellation', () => setStatus(organization.admin, 'cancelled')],
    ['leaving', () => member.post(`/engagements/${engagement.id}/end`, {})],
    ['sharing off', () => setSharing(false)],
  ])('is cleared with its route on %s', async (_name, applyChange) => {
    await applyChange();
    expect(await getTask()).toMatchObject(NO_ETA);
    expect(await getRoute()).toEqual({ path: [] });
  });

  test('has a route that the assignee can read', async () => {
    expect(await getRoute()).toEqual({ path: [START, getTarget(TARGET)] });
  });

  test('has a route that another field member cannot read', async () => {
    const otherMember = await organization.addMember();
    expect(await otherMember.get(`/tasks/${task.id}/route`)).toMatchObject({ status: 404 });
  });

  test('has a route that another organization cannot read', async () => {
    const { admin } = await server.createOrganization('Other Brigade');
    expect(await admin.get(`/tasks/${task.id}/route`)).toMatchObject({ status: 404 });
  });
});

describe('a result in flight', () => {
  let resolveRoute;
  beforeEach(async () => {
    resolveRoute = blockNextRoute();
    await sendFix();
  });

  test.each([
    ['arrival', () => setStatus(member, 'on_scene')],
    ['sharing off', () => setSharing(false)],
    ['sharing off and on again', () => setSharing(false).then(() => setSharing(true))],
  ])('is discarded after %s', async (_name, applyChange) => {
    await applyChange();
    await resolveRoute();
    expect(await getTask()).toMatchObject(NO_ETA);
    expect(await getRoute()).toEqual({ path: [] });
  });

  test('is discarded after the target moves', async () => {
    await moveTarget();
    await waitForCurrentEta();
    await resolveRoute();
    expect(await getRoute()).toEqual({ path: [START, getTarget(NEW_TARGET)] });
  });

  test('is followed by another if the unit moved meanwhile', async () => {
    await sendFix({ metersNorth: 300 });
    await resolveRoute();
    expect(findRoute).toHaveBeenCalledTimes(2);
  });
});
