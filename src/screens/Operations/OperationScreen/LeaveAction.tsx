import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@domain/operations';
import { useOperationEngagements } from '@/hooks/operations/useOperationRows';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';

import { ConfirmedAction } from './ConfirmedAction';

type Props = { operation: Operation };

/** Shown to a member who has accepted the operation or one of its tasks. */
export function LeaveAction({ operation }: Props): null | ReactElement {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const leaveEngagement = useCommand('leaveEngagement');
  const accepted = useOperationEngagements(operation.id).filter(
    ({ member_id, state }) => member_id === member?.id && state === 'accepted',
  );

  async function leaveOperation(): Promise<boolean> {
    // Ending the operation's own engagement also ends those of its tasks.
    const operationEngagement = accepted.find(({ task_id }) => task_id === null);
    const engagements = operationEngagement ? [operationEngagement] : accepted;
    const results = await Promise.all(engagements.map((engagement) => leaveEngagement(engagement)));
    return results.every(Boolean);
  }

  if (accepted.length === 0) {
    return null;
  }
  return (
    <ConfirmedAction
      label={t('operations.leave.action')}
      message={t('operations.leave.message')}
      onConfirm={leaveOperation}
      title={t('operations.leave.title')}
    />
  );
}
