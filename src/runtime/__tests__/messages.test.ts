import { selectDraftText } from '@/store/selectors/messages';
import { selectTotalUnreadCount } from '@/store/selectors/unreadCounts';
import { messagingActions } from '@/store/slices/messaging';
import { setUpDeviceFixture } from '@test/support/device/deviceFixture';
import { fillChannel, sendMessage } from '@test/support/messages';
import { createAcceptedTask, createTeam, openOperation } from '@test/support/scenarios';
import { waitUntil } from '@test/support/waitUntil';

const fixture = setUpDeviceFixture();
let device, channelId;

const getUnreadCount = (reader = device) => selectTotalUnreadCount(reader.getState());
const setDraft = (text) =>
  device.runtime.store.dispatch(messagingActions.draftChanged({ channelId, text }));

async function listStoredBodies() {
  const messages = await fixture.admin.listItems(`/channels/${channelId}/messages`);
  return messages.map(({ body }) => body).reverse();
}

async function receiveMessage(sender = fixture.admin) {
  const { id } = await sendMessage(sender, channelId);
  await device.waitForRow('messages', id);
}

beforeEach(async () => {
  device = await fixture.startDevice();
  channelId = fixture.organization.id;
});
afterEach(() => jest.restoreAllMocks());

describe('sending', () => {
  test('messages queued offline arrive once and in order after a restart', async () => {
    const bodies = ['First', 'Second', 'Third'];
    await device.goOffline();
    for (const body of bodies) {
      await device.runCommand('sendMessage', channelId, body);
    }
    await device.restartApp();
    await device.goOnline();
    await device.waitForEmptyOutbox();
    expect(await listStoredBodies()).toEqual(bodies);
  });

  test('a draft submitted twice is sent once', async () => {
    setDraft(' Copy ');
    await Promise.all([1, 2].map(() => device.runCommand('sendMessageDraft', channelId)));
    await device.waitForEmptyOutbox();
    expect(await listStoredBodies()).toEqual(['Copy']);
  });

  test('a draft that cannot be queued is kept', async () => {
    setDraft('Copy');
    await device.runtime.store.flushState();
    // redux-persist logs each failed write.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    device.storage.failWrites();
    await expect(device.runCommand('sendMessageDraft', channelId)).rejects.toMatchObject({
      code: 'device_storage',
    });
    expect(selectDraftText(device.getState(), channelId)).toBe('Copy');
  });

  test('signing out deletes drafts', async () => {
    setDraft('Copy');
    await device.runtime.sessions.signOut();
    await device.restartApp();
    expect(selectDraftText(device.getState(), channelId)).toBe('');
  });
});

describe('unread counts', () => {
  test("the member's own messages are not counted", async () => {
    await receiveMessage();
    await receiveMessage(fixture.member);
    expect(getUnreadCount()).toEqual({ count: 1, isLowerBound: false });
  });

  test.each([
    [20, false],
    [21, true],
  ])(
    'after a snapshot of %i unread messages, the count is a lower bound: %s',
    async (messageCount, isLowerBound) => {
      await fillChannel(fixture.server, fixture.admin, channelId, messageCount);
      expect(getUnreadCount(await fixture.startDevice())).toEqual({ count: 20, isLowerBound });
    },
  );

  describe('a channel read offline', () => {
    beforeEach(async () => {
      await receiveMessage();
      await device.goOffline();
      await device.runCommand('markChannelRead', channelId);
      await device.runtime.store.flushState();
    });

    test('adds no unsent item', () => {
      expect(device.listOutboxItems()).toEqual([]);
    });

    test('stays read after a restart', async () => {
      await device.restartApp();
      expect(device.listRows('messages')).toHaveLength(1);
      expect(getUnreadCount().count).toBe(0);
    });

    test("becomes read on the member's other device after reconnecting", async () => {
      const otherDevice = await fixture.startDevice();
      expect(getUnreadCount(otherDevice).count).toBe(1);
      await device.goOnline();
      await waitUntil(() => otherDevice.listRows('read_markers').length > 0);
      expect(getUnreadCount(otherDevice).count).toBe(0);
    });
  });
});

describe('access', () => {
  test("accepting on another device brings the operation's earlier messages", async () => {
    const operation = await openOperation(fixture.admin);
    const message = await sendMessage(fixture.admin, operation.id);
    await device.syncAndPersist();
    await createAcceptedTask(fixture.admin, fixture.member, { operation_id: operation.id });
    expect(await device.waitForRow('messages', message.id)).toEqual(message);
  });

  test('leaving a team removes its messages from the device', async () => {
    const team = await createTeam(fixture.admin);
    const message = await sendMessage(fixture.admin, team.id);
    await fixture.admin.patch(`/members/${fixture.member.id}`, { team_id: team.id });
    await device.waitForRow('messages', message.id);
    await fixture.admin.patch(`/members/${fixture.member.id}`, { team_id: null });
    await waitUntil(() => device.getRow('channels', team.id) === undefined);
    expect(device.listRows('messages')).toEqual([]);
  });
});
