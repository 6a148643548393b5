import { startTestServer } from './testServer';

/** Gives each test a new `server`, `organization`, `admin` and field `member`. */
export function setUpPushFixture() {
  const fixture = {
    /** Connects `member`'s session, and returns the pushes that it is sent. */
    receivePushes: async (member = fixture.member, { shouldAck = false } = {}) => {
      const socket = await fixture.server.connectSocket(member, { shouldAck });
      await socket.waitForRoundTrip();
      await socket.waitForRoundTrip();
      // The write queue is ordered, so the acks are stored after this.
      await member.patch('/me', {});
      socket.close();
      return socket.listEvents('push');
    },
  };
  beforeEach(async () => {
    const server = await startTestServer();
    const organization = await server.createOrganization();
    const member = await organization.addMember();
    Object.assign(fixture, { admin: organization.admin, member, organization, server });
  });
  afterEach(() => fixture.server.stop());
  return fixture;
}
