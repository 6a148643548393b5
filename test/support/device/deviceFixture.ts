import { offerTask } from '../scenarios';
import { startTestServer } from '../testServer';
import { startTestDevice } from './testDevice';

/**
 * Gives each test of the calling file a new `server`, `organization`, `admin` and field `member`,
 * as properties of the returned object, and stops every device afterwards.
 */
export function setUpDeviceFixture() {
  const devices = [];
  const fixture = {
    listStoredFixes: () => fixture.admin.listItems(`/fixes?member_id=${fixture.member.id}`),
    /** A device that is signed in and online. */
    startDevice: async (member = fixture.member, options?) => {
      const device = await startTestDevice(fixture.server, options);
      devices.push(device);
      await device.signIn(member);
      return device;
    },
    /** The member's device, on which they have accepted a task. */
    startEngagedDevice: async (options?) => {
      const { device, engagement, task } = await fixture.startOfferedDevice(options);
      await device.runCommand('acceptOffer', engagement);
      await device.waitForEmptyOutbox();
      return {
        device,
        engagement: device.getRow('engagements', engagement.id),
        task: device.getRow('tasks', task.id),
      };
    },
    /** The member's device, with an unanswered offer of a task. */
    startOfferedDevice: async (options?) => {
      const offer = await offerTask(fixture.admin, fixture.member);
      return { ...offer, device: await fixture.startDevice(fixture.member, options) };
    },
  };

  beforeEach(async () => {
    const server = await startTestServer();
    const organization = await server.createOrganization();
    const member = await organization.addMember();
    Object.assign(fixture, { admin: organization.admin, member, organization, server });
  });
  afterEach(async () => {
    await Promise.all(devices.splice(0).map((device) => device.stop()));
    await fixture.server.stop();
  });
  return fixture;
}
