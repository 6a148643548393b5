import { createOrganizationWithMember } from './scenarios';
import { setUpServer } from './serverFixture';

/** Gives each test a new `organization`, `admin` and field `member` on the file's `server`. */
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
    server: setUpServer(),
  };
  beforeEach(async () => {
    Object.assign(fixture, await createOrganizationWithMember(fixture.server));
  });
  return fixture;
}
