import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRadioRecorderId, type Task } from '@domain/tasks';
import { Card } from '@/components/atoms/Card';
import { useReceiptHistory } from '@/hooks/engagements/useReceiptHistory';
import { useTaskEngagement } from '@/hooks/engagements/useTaskEngagement';
import { useRowTable } from '@/hooks/rows/useRows';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import { useReplacementTask } from '@/hooks/tasks/useReplacementTask';

import { LinkedTaskRow } from './LinkedTaskRow';
import { TimelineRow } from './TimelineRow';
import { listTimelineSteps, type TimelineStep } from './timelineSteps';

type Props = { task: Task };

export function Timeline({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');
  const engagement = useTaskEngagement(task);
  const receiptHistory = useReceiptHistory(engagement);
  const replacement = useReplacementTask(task.id);
  const members = useRowTable('members');
  const endReason = engagement?.end_reason;
  const abortReason =
    endReason && endReason !== 'task_completed'
      ? t(`taskDetail.endReason.${endReason}`)
      : (engagement?.decline_reason ?? null);

  function getStepNote({ state, status }: TimelineStep): null | string {
    if (status === 'offered') {
      return receiptHistory.join('\n');
    }
    const recorderId = getRadioRecorderId(task, status);
    if (recorderId) {
      const recorder = members[recorderId];
      const actor = recorder?.deleted_at === null ? recorder.full_name : t('common.formerMember');
      return t('timeline.byRadio', { actor });
    }
    return state === 'aborted' ? abortReason : null;
  }

  return (
    <Card aria-label={t('taskDetail.timeline')}>
      {/* A field member cannot read the previous assignee's task. */}
      {isDispatcher && task.reassigned_from !== null && (
        <LinkedTaskRow label={t('taskDetail.reassignedFrom')} taskId={task.reassigned_from} />
      )}
      {listTimelineSteps(task).map((step) => (
        <TimelineRow key={step.status} note={getStepNote(step)} step={step} />
      ))}
      {replacement && (
        <LinkedTaskRow label={t('taskDetail.reassignedTo')} taskId={replacement.id} />
      )}
    </Card>
  );
}
