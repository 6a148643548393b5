import { getSuccessBody } from '../support/apiClient';
import { waitUntil } from '../support/waitUntil';

export async function setMemberStatus({ admin }, user, status) {
  getSuccessBody(await admin.patch(`/members/${user.member.id}`, { status }));
  user.status = status;
}

/** What happens to users, as opposed to what they do. Each takes the world, a user and the step. */
export const EVENTS = {
  deliverDelayedRequests: ({ users }) =>
    Promise.all(users.map(({ device }) => device.network.deliverDelayedRequests())),
  restartApp: async ({ statusMonitor }, user) => {
    await user.device.restartApp();
    statusMonitor.watchDevice(user);
  },
  restartServer: async ({ server, statusMonitor, users }) => {
    await server.restart();
    statusMonitor.watchServer(server);
    // fetch may still pool connections to the stopped server, and a request on one fails.
    await waitUntil(() => server.anonymous.get('/health').catch(() => null));
    // Stands in for Socket.IO's reconnection timer, which runs in real time.
    users.filter(({ isOffline }) => !isOffline).forEach(({ device }) => device.restoreNetwork());
  },
  setClock: (_world, user, { clockSkewMs }) => {
    user.hasClockSteppedForward ||= clockSkewMs > user.clockSkewMs;
    user.clockSkewMs = clockSkewMs;
    user.device.setForeground(false);
    user.device.setClockSkew(clockSkewMs);
    user.device.setForeground(true);
  },
  toggleNetwork: async (_world, user) => {
    user.isOffline = !user.isOffline;
    if (user.isOffline) {
      await user.device.goOffline();
    } else {
      user.device.restoreNetwork();
    }
  },
  toggleSuspension: (world, user) =>
    setMemberStatus(world, user, user.status === 'active' ? 'suspended' : 'active'),
};
