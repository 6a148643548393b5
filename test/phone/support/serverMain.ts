import { randomUUID } from 'node:crypto';

import { getSuccessBody } from '../../support/apiClient';
import { buildMarkerInput, buildPerimeterInput, createFeature } from '../../support/mapFeatures';
import { sendMessage } from '../../support/messages';
import { createJpeg, createReport, uploadPhoto } from '../../support/reports';
import { startRollCall } from '../../support/rollCalls';
import { createAcceptedTask, createTeam, openOperation, uploadFix } from '../../support/scenarios';
import { PASSWORD, startTestServer } from '../../support/testServer';

/** Returns the ids of the rows, by the name of the route parameter that takes each. */
async function seedRows(server, organization, dispatcher) {
  const team = await createTeam(organization.admin);
  const member = await organization.addMember({ team_id: team.id });
  const operation = await openOperation(dispatcher);
  const { engagement, task } = await createAcceptedTask(dispatcher, member, {
    operation_id: operation.id,
  });
  const photoId = randomUUID();
  await uploadFix(server, member, engagement);
  await uploadPhoto(server, member, await createJpeg(), photoId);
  await sendMessage(member, organization.id);
  await createFeature(dispatcher, buildMarkerInput());
  await createFeature(dispatcher, buildPerimeterInput());
  await startRollCall(dispatcher, operation);
  const alert = getSuccessBody(
    await dispatcher.post('/alerts', { body: 'Bridge closed', id: randomUUID(), level: 'info' }),
  );
  const report = await createReport(member, { operation_id: operation.id, photo_ids: [photoId] });
  const request = getSuccessBody(
    await member.post('/backup-requests', { count: 1, id: randomUUID(), task_id: task.id }),
  );
  return {
    alertId: alert.id,
    channelId: organization.id,
    memberId: member.id,
    operationId: operation.id,
    reportId: report.id,
    requestId: request.id,
    taskId: task.id,
    teamId: team.id,
  };
}

async function runServer() {
  const server = await startTestServer({ environment: { MAPBOX_TOKEN: 'pk.test' } });
  process.once('disconnect', () => void server.stop());
  const organization = await server.createOrganization();
  const dispatcher = await organization.addMember({ full_name: 'Can Demir', role: 'dispatcher' });
  process.send({
    admin: { email: organization.admin.email, id: organization.admin.id, password: PASSWORD },
    dispatcherToken: dispatcher.token,
    routeParams: await seedRows(server, organization, dispatcher),
    url: server.url,
  });
}

void runServer();
