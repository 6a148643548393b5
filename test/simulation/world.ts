import { startTestDevice } from '../support/device/testDevice';
import { SETTLE_TIMEOUT_MS } from './settle';
import { createStatusMonitor } from './statusMonitor';

/** A member, their device, and the simulation's own record of what they did. */
async function startUser(server, organization, index, clockSkewMs) {
  const role = index === 0 ? 'dispatcher' : 'field';
  const member = await organization.addMember({ role });
  const device = await startTestDevice(server, {
    clockSkewMs,
    connectionTimeoutMs: SETTLE_TIMEOUT_MS,
  });
  await device.signIn(member);
  return {
    acceptedOffers: [],
    clockSkewMs,
    device,
    hasClockSteppedForward: false,
    isOffline: false,
    isSharingEnabled: true,
    member,
    name: `${role} ${index}`,
    readings: [],
    status: 'active',
    writes: [],
  };
}

/** A new organization with one user for each clock skew. The first is its dispatcher. */
export async function startWorld(server, clockSkewsMs) {
  const organization = await server.createOrganization();
  const users = await Promise.all(
    clockSkewsMs.map((skewMs, index) => startUser(server, organization, index, skewMs)),
  );
  const statusMonitor = createStatusMonitor();
  statusMonitor.watchServer(server);
  users.forEach(statusMonitor.watchDevice);
  return {
    admin: organization.admin,
    memberIds: users.slice(1).map(({ member }) => member.id),
    server,
    statusMonitor,
    stop: async () => {
      statusMonitor.stop();
      await Promise.all(users.map(({ device }) => device.stop()));
    },
    /** One line for each step that has run. */
    trace: [],
    users,
  };
}
