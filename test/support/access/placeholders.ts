import { randomUUID } from 'node:crypto';

import { getSuccessBody } from '../apiClient';
import { buildHazardZoneInput, INSIDE_ZONE } from '../hazards';
import { createLayer } from '../layers';
import { buildMarkerInput, createFeature } from '../mapFeatures';
import { sendMessage } from '../messages';
import { createJpeg, createReport, uploadPhoto } from '../reports';
import { startRollCall } from '../rollCalls';
import {
  createAcceptedOperation,
  createAcceptedTask,
  createTeam,
  offerTask,
  uploadFix,
} from '../scenarios';
import { waitUntil } from '../waitUntil';

async function postRow(member, path, fields = {}) {
  return getSuccessBody(await member.post(path, { id: randomUUID(), ...fields }));
}

/**
 * What each `{name}` in the access table stands for: a string, or a row, whose id is used.
 * A factory runs at most once per fixture, and `getValue(name)` returns another one's result.
 */
export const PLACEHOLDER_FACTORIES = {
  alert: ({ founder }) => postRow(founder, '/alerts', { body: 'Gas leak', level: 'critical' }),
  backupRequest: async ({ getValue, owner }) =>
    postRow(owner, '/backup-requests', { count: 2, task_id: await getValue('task') }),
  channel: ({ getValue }) => getValue('operation'),
  colleague: ({ colleague }) => colleague,
  declinedTask: async ({ getValue, owner }) => {
    const { id } = await getValue('offer');
    return getSuccessBody(await owner.post(`/engagements/${id}/respond`, { accept: false }))
      .task_id;
  },
  email: ({ owner }) => owner.email,
  engagement: async ({ founder, owner }) => (await createAcceptedTask(founder, owner)).engagement,
  feature: ({ founder }) => createFeature(founder, buildMarkerInput()),
  hazardEntry: async ({ founder, getValue, owner, server }) => {
    await createFeature(founder, buildHazardZoneInput());
    await uploadFix(server, owner, await getValue('engagement'), INSIDE_ZONE);
    // The ETA is stored in the background, and would look like a refused request's doing.
    await waitUntil(
      async () => (await owner.get(`/tasks/${await getValue('task')}`)).body.eta_updated_at,
    );
    return (await founder.listItems('/hazard-entries'))[0];
  },
  joinCode: ({ organization }) => organization.join_code,
  message: async ({ getValue, owner }) => sendMessage(owner, (await getValue('channel')).id),
  offer: async ({ founder, owner }) => (await offerTask(founder, owner)).engagement,
  operation: async ({ founder, owner }) =>
    (await createAcceptedOperation(founder, [owner])).operation,
  owner: ({ owner }) => owner,
  layer: ({ dispatcher, server }) => createLayer(server, dispatcher),
  photo: async ({ owner, server }) => {
    const photo = getSuccessBody(await uploadPhoto(server, owner, await createJpeg()));
    await createReport(owner, { photo_ids: [photo.id] });
    return photo;
  },
  readMarker: async ({ getValue, owner }) =>
    getSuccessBody(
      await owner.post('/read-markers', { message_id: (await getValue('message')).id }),
    ),
  report: ({ owner }) => createReport(owner),
  rollCall: async ({ founder, getValue }) => startRollCall(founder, await getValue('operation')),
  signInCode: async ({ owner, server }) => {
    await server.anonymous.post('/auth/code', { email: owner.email });
    const findMail = () => server.mails.find(({ to }) => to === owner.email);
    await waitUntil(() => findMail() !== undefined);
    return /\d{8}/.exec(findMail().text)[0];
  },
  sos: ({ owner }) => postRow(owner, '/sos'),
  task: async ({ getValue }) => (await getValue('engagement')).task_id,
  team: ({ founder }) => createTeam(founder),
};
