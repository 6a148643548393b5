import { randomUUID } from 'node:crypto';

import { getNextStatus } from '@domain/tasks';

import { createJpeg } from '../support/reports';
import { createRowCounter, recordWrite } from './recordWrite';

const jpegPromise = createJpeg();

const listOwnOpenSos = ({ device, member }) =>
  device.listRows('sos').filter((sos) => sos.member_id === member.id && sos.cleared_at === null);

export const COMMON_ACTIONS = {
  retryUnsentItem: {
    listTargets: ({ device }) =>
      device.listOutboxItems().filter(({ state }) => state === 'unconfirmed'),
    runAction: ({ device }, { id }) => device.runCommand('retryUnsentItem', id),
  },
  sendMessage: {
    listTargets: ({ device }) => device.listRows('channels'),
    runAction: (user, channel) => {
      const body = `Message ${randomUUID()}`;
      return recordWrite(
        user,
        ['sendMessage', channel.id, body],
        createRowCounter('messages', (row) => row.body === body),
      );
    },
    weight: 2,
  },
};

export const FIELD_COMMUNICATION_ACTIONS = {
  clearSos: {
    listTargets: listOwnOpenSos,
    runAction: (user, sos) =>
      recordWrite(
        user,
        ['clearSos', sos],
        createRowCounter('sos', (row) => row.id === sos.id && row.cleared_at),
      ),
    weight: 2,
  },
  raiseSos: {
    listTargets: (user) => (listOwnOpenSos(user).length === 0 ? [null] : []),
    runAction: async (user) => {
      const sosIds = [];
      await recordWrite(
        user,
        ['raiseSos'],
        createRowCounter('sos', ({ id }) => sosIds.includes(id)),
      );
      sosIds.push(...listOwnOpenSos(user).map(({ id }) => id));
    },
  },
  requestBackup: {
    listTargets: ({ device }) =>
      device.listRows('tasks').filter(({ status }) => getNextStatus(status)),
    runAction: (user, task) => {
      const note = `Backup ${randomUUID()}`;
      return recordWrite(
        user,
        ['requestBackup', task, { count: 1, note }],
        createRowCounter('backup_requests', (row) => row.note === note),
      );
    },
    weight: 2,
  },
  submitReport: {
    listTargets: ({ device }) => [null, ...device.listRows('operations').map(({ id }) => id)],
    runAction: async (user, operationId) => {
      const { device } = user;
      const body = `Report ${randomUUID()}`;
      device.photos.setSelection([await jpegPromise]);
      await device.runCommand('updateReportDraft', { body, operationId });
      await device.runCommand('addDraftPhotos', 'library');
      await recordWrite(
        user,
        ['submitReportDraft'],
        createRowCounter(
          'reports',
          (row) => row.body === body && JSON.parse(row.photo_paths).length === 1,
        ),
      );
    },
  },
};
