import { isEvacuation, type Alert } from '@domain/alerts';
import { rooms } from '@server/core/audience';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { WriteContext } from '@server/core/context';

import { sendPush, withdrawPush } from '../sendPush';

function getAlertTopic(alertId: string): string {
  return `alert:${alertId}`;
}

export const pushAlert = defineChangeHandler('alerts', (context, { previous, row }) => {
  if (previous !== null || isEvacuation(row)) {
    return;
  }
  const { body, id, level, org_id, team_id } = row;
  sendPush(context, {
    category: 'alert',
    formatText: (t) => ({ body, title: t(`pushes.alertTitle.${level}`) }),
    isUrgent: level === 'critical',
    recipientRooms: [team_id === null ? rooms.forOrganization(org_id) : rooms.forTeam(team_id)],
    target: { screen: 'Alerts' },
    topic: getAlertTopic(id),
  });
});

export function pushEvacuation(
  context: WriteContext,
  { id, operation_title }: Alert,
  memberIds: readonly string[],
): void {
  sendPush(context, {
    category: 'alert',
    formatText: (t) => ({
      body: t('alerts.evacuation.body', { title: operation_title }),
      title: t('alerts.evacuation.title'),
    }),
    isMandatory: true,
    isUrgent: true,
    recipientRooms: memberIds.map((memberId) => rooms.forActiveMember(memberId)),
    target: { screen: 'Alerts' },
    topic: getAlertTopic(id),
  });
}

export const withdrawAcknowledgedAlert = defineChangeHandler(
  'alert_receipts',
  (context, { row }) => {
    if (row.acknowledged_at !== null) {
      withdrawPush(context, getAlertTopic(row.alert_id), row.member_id);
    }
  },
);
