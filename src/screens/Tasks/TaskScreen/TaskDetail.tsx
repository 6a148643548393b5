import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTarget } from '@domain/geo';
import { getNextStatus, isFinalStatus, type Task } from '@domain/tasks';
import { TaskStatusPill } from '@/components/molecules/TaskStatusPill';
import { BackupRequestCard } from '@/components/organisms/BackupRequestCard';
import { NavigateButton } from '@/components/organisms/NavigateButton';
import { TargetMap } from '@/components/organisms/TargetMap';
import { AppScreen } from '@/components/templates/AppScreen';
import { useRows } from '@/hooks/rows/useRows';
import { useCurrentMember, useHasRole } from '@/hooks/session/useCurrentMember';
import { useIsReassignable } from '@/hooks/tasks/useIsReassignable';

import { AssigneeActions } from './AssigneeActions';
import { DetailsCard } from './DetailsCard';
import { DispatcherActions } from './DispatcherActions';
import { LeaveButton } from './LeaveButton';
import { RadioStatusButton } from './RadioStatusButton';
import { SummaryCard } from './SummaryCard';
import { Timeline } from './Timeline';

type Props = { task: Task };

export function TaskDetail({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');
  const isAssignee = useCurrentMember()?.id === task.assignee_id;
  const canAdvance = isAssignee && getNextStatus(task.status) !== null;
  const isReassignable = useIsReassignable(task);
  const backupRequests = useRows('backup_requests')
    .filter(({ task_id }) => task_id === task.id)
    .sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at));
  const dispatcherActions = isDispatcher && isReassignable && <DispatcherActions task={task} />;

  return (
    <AppScreen
      footer={
        canAdvance ? (
          // The key restarts the double-tap guards: the buttons appear where a request was submitted.
          <AssigneeActions key={backupRequests.length} task={task} />
        ) : (
          dispatcherActions
        )
      }
      headerActions={<TaskStatusPill status={task.status} />}
      title={t('taskDetail.title')}
    >
      {backupRequests.map((request) => (
        <BackupRequestCard key={request.id} request={request} task={task} />
      ))}
      <TargetMap target={getTarget(task)} task={task} />
      <SummaryCard task={task} />
      {!isFinalStatus(task.status) && <NavigateButton target={getTarget(task)} />}
      {isDispatcher && !isAssignee && <RadioStatusButton task={task} />}
      <DetailsCard task={task} />
      <Timeline task={task} />
      {canAdvance && dispatcherActions}
      {isAssignee && <LeaveButton task={task} />}
    </AppScreen>
  );
}
