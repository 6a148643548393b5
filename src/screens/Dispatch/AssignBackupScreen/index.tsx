import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildBackupTaskDetails, type BackupRequest } from '@domain/backupRequests';
import { getTarget } from '@domain/geo';
import { isFinalStatus, type Task } from '@domain/tasks';
import { RowLoader } from '@/components/templates/RowLoader';
import { useBackupSummary } from '@/hooks/backup/useBackupSummary';
import { useOfferTasks } from '@/hooks/dispatch/useOfferTasks';
import { useRecipientSelection } from '@/hooks/dispatch/useRecipientSelection';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRows } from '@/hooks/rows/useRows';
import type { ScreenProps } from '@/types/navigation';

import { DispatcherGate } from '../DispatcherGate';
import { RecipientStep } from '../RecipientStep';

type FormProps = { request: BackupRequest; requestingTask: Task };

function AssignBackupForm({ request, requestingTask }: FormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offerTasks = useOfferTasks();
  const summary = useBackupSummary(request);
  const assigneeIds = useRows('tasks')
    .filter((task) => task.backup_request_id === request.id && !isFinalStatus(task.status))
    .map((task) => task.assignee_id);
  const selection = useRecipientSelection([request.requester_id, ...assigneeIds]);
  const { isSubmitting, submitOnce } = useSubmitOnce(() => {
    navigation.goBack();
  });

  function submitAssignment(): void {
    const title = t('backup.taskTitle', { title: requestingTask.title });
    const details = buildBackupTaskDetails(request, requestingTask, title);
    void submitOnce(() => offerTasks(details, selection.selectedMemberIds));
  }

  return (
    <RecipientStep
      blockingError={
        request.status === 'cancelled' ? t('errors.backup_request_cancelled') : undefined
      }
      isSubmitting={isSubmitting}
      onSubmit={submitAssignment}
      selection={selection}
      subtitle={summary}
      target={getTarget(requestingTask)}
      title={t('backup.assignTitle')}
    />
  );
}

export function AssignBackupScreen({ route }: ScreenProps<'AssignBackup'>): ReactElement {
  const { t } = useTranslation();
  const title = t('backup.assignTitle');
  return (
    <DispatcherGate title={title}>
      <RowLoader collection="backup_requests" id={route.params.requestId} title={title}>
        {(request) => (
          <RowLoader collection="tasks" id={request.task_id} title={title}>
            {(task) => (
              <AssignBackupForm key={request.id} request={request} requestingTask={task} />
            )}
          </RowLoader>
        )}
      </RowLoader>
    </DispatcherGate>
  );
}
