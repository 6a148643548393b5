import { createOrganizationWithMember, offerTask } from '@test/support/scenarios';
import { startTestServer } from '@test/support/testServer';

let server, admin, member, engagement, sentMails, isMailServerDown;

async function sendMail(mail) {
  if (isMailServerDown) {
    throw new Error('Connection refused');
  }
  sentMails.push(mail);
}

async function advanceSeconds(seconds) {
  server.clock.advanceTime(seconds * 1000);
  await server.runJobs();
}

beforeEach(async () => {
  sentMails = [];
  isMailServerDown = false;
  server = await startTestServer({ mailer: { sendMail } });
  ({ admin, member } = await createOrganizationWithMember(server, { locale: 'tr' }));
  ({ engagement } = await offerTask(admin, member, {
    address: 'Vasagatan 12',
    title: 'Fire at Vasagatan 12',
  }));
});
afterEach(() => server.stop());

const sendReceipt = () =>
  member.post(`/engagements/${engagement.id}/receipt`, { state: 'delivered' });

test("an undelivered offer is mailed in the member's language", async () => {
  await advanceSeconds(60);
  expect(sentMails).toMatchObject([
    { text: expect.stringContaining('sizi çağırıyor'), to: member.email },
  ]);
});

test('the mail holds no address or coordinates', async () => {
  await advanceSeconds(60);
  expect(sentMails[0].subject + sentMails[0].text).not.toMatch(/Vasagatan|57\.7|11\.9/);
});

test('Page again sends no second mail', async () => {
  await advanceSeconds(60);
  await admin.post('/engagements/page-again', { ids: [engagement.id] });
  await advanceSeconds(60);
  expect(sentMails).toHaveLength(1);
});

test('a delivered offer is not mailed', async () => {
  await sendReceipt();
  await advanceSeconds(60);
  expect(sentMails).toEqual([]);
});

test('a failed mail is retried after a restart', async () => {
  isMailServerDown = true;
  await advanceSeconds(60);
  await server.restart();
  isMailServerDown = false;
  await advanceSeconds(5);
  expect(sentMails).toHaveLength(1);
});

test('a failed mail is dropped once the offer is delivered', async () => {
  isMailServerDown = true;
  await advanceSeconds(60);
  await sendReceipt();
  isMailServerDown = false;
  await advanceSeconds(5);
  expect(sentMails).toEqual([]);
});
