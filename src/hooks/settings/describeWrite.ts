import type { TFunction } from 'i18next';

import type { ProfilePatch } from '@domain/members';
import { LANGUAGE_NAMES } from '@translations/languageNames';
import type { WriteKind, WritePayload } from '@/data/writes';

function describeProfilePatch(t: TFunction, patch: ProfilePatch): string {
  if (patch.sharing_enabled !== undefined) {
    return t(
      `unsentItems.kinds.updateProfile.${patch.sharing_enabled ? 'sharingOn' : 'sharingOff'}`,
    );
  }
  if (patch.on_duty !== undefined) {
    return t(patch.on_duty ? 'duty.on' : 'duty.off');
  }
  if (patch.locale !== undefined) {
    return t('unsentItems.kinds.updateProfile.language', {
      language: LANGUAGE_NAMES[patch.locale],
    });
  }
  return t(
    `unsentItems.kinds.updateProfile.${patch.sharing_device_id ? 'sharingDevice' : 'other'}`,
  );
}

const DESCRIBERS: { [Kind in WriteKind]: (t: TFunction, payload: WritePayload<Kind>) => string } = {
  addFeature: (t, { kind }) => t(`unsentItems.kinds.addFeature.${kind}`),
  acknowledgeAlert: (t) => t('unsentItems.kinds.acknowledgeAlert'),
  acknowledgeSos: (t) => t('unsentItems.kinds.acknowledgeSos'),
  addRecipients: (t) => t('unsentItems.kinds.addRecipients'),
  answerRollCall: (t) => t('unsentItems.kinds.answerRollCall'),
  cancelBackupRequest: (t) => t('unsentItems.kinds.cancelBackupRequest'),
  changeTaskStatus: (t, { change }) =>
    t('unsentItems.kinds.changeTaskStatus', { status: t(`labels.taskStatus.${change.status}`) }),
  clearSos: (t, { isWithdrawal }) => t(isWithdrawal ? 'sos.withdraw.action' : 'sos.clear.action'),
  closeOperation: (t) => t('unsentItems.kinds.closeOperation'),
  acknowledgeHazardEntry: (t) => t('unsentItems.kinds.acknowledgeHazardEntry'),
  createReport: (t) => t('unsentItems.kinds.createReport'),
  createTask: (t) => t('unsentItems.kinds.createTask'),
  dismissTask: (t) => t('unsentItems.kinds.dismissTask'),
  leaveEngagement: (t) => t('unsentItems.kinds.leaveEngagement'),
  moveReportPin: (t) => t('unsentItems.kinds.moveReportPin'),
  openOperation: (t) => t('unsentItems.kinds.openOperation'),
  raiseSos: (t) => t('sos.ownTitle'),
  orderEvacuation: (t) => t('alerts.evacuation.order'),
  reassignTask: (t) => t('unsentItems.kinds.reassignTask'),
  removeFeature: (t, { kind }) => t(`unsentItems.kinds.removeFeature.${kind}`),
  repeatOffers: (t) => t('unsentItems.kinds.repeatOffers'),
  requestBackup: (t) => t('unsentItems.kinds.requestBackup'),
  respondToOffer: (t, { response }) =>
    t('unsentItems.kinds.respondToOffer', {
      answer: t(`labels.engagementState.${response.accept ? 'accepted' : 'declined'}`),
    }),
  updateFeature: (t, { kind }) => t(`unsentItems.kinds.updateFeature.${kind}`),
  sendMessage: (t) => t('unsentItems.kinds.sendMessage'),
  sendAlert: (t) => t('unsentItems.kinds.sendAlert'),
  shareSosPosition: (t) => t('sos.share'),
  startRollCall: (t) => t('rollCalls.title'),
  updateOperation: (t) => t('unsentItems.kinds.updateOperation'),
  updateProfile: (t, { patch }) => describeProfilePatch(t, patch),
  updateTask: (t) => t('unsentItems.kinds.updateTask'),
  withdrawOffers: (t) => t('unsentItems.kinds.withdrawOffers'),
};

/** Says what a queued write does, such as "Task status: On scene". */
export function describeWrite<Kind extends WriteKind>(
  t: TFunction,
  kind: Kind,
  payload: WritePayload<Kind>,
): string {
  return DESCRIBERS[kind](t, payload);
}
