import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTarget } from '@domain/geo';
import { canReassignTask, listGroupAssigneeIds, type Task } from '@domain/tasks';
import { useRecipientSelection } from '@/hooks/dispatch/useRecipientSelection';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useRows } from '@/hooks/rows/useRows';
import { useCreateId } from '@/hooks/runtime/useCreateId';
import { useReplacementTask } from '@/hooks/tasks/useReplacementTask';
import { TaskLoader } from '@/screens/Tasks/TaskLoader';
import type { ScreenProps } from '@/types/navigation';

import { DispatcherGate } from '../DispatcherGate';
import { RecipientStep } from '../RecipientStep';

function ReassignTaskForm({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reassignTask = useCommand('reassignTask');
  const [replacementId] = useState(useCreateId());
  const isReassigned = useReplacementTask(task.id) !== undefined;
  const selection = useRecipientSelection(listGroupAssigneeIds(task, useRows('tasks')));
  const { isSubmitting, submitOnce } = useSubmitOnce(() => {
    navigation.popTo('Task', { taskId: replacementId });
  });

  function getBlockingError(): string | undefined {
    if (isReassigned) {
      return t('errors.task_reassigned');
    }
    return canReassignTask(task) ? undefined : t('errors.task_finished');
  }

  function submitReassignment(): void {
    const [assigneeId] = selection.selectedMemberIds;
    if (assigneeId !== undefined) {
      void submitOnce(() => reassignTask(task, { assignee_id: assigneeId, id: replacementId }));
    }
  }

  return (
    <RecipientStep
      blockingError={getBlockingError()}
      isSubmitting={isSubmitting}
      mode="single"
      onSubmit={submitReassignment}
      selection={selection}
      subtitle={task.title}
      target={getTarget(task)}
      title={t('dispatch.reassignTask')}
    />
  );
}

export function ReassignTaskScreen({ route }: ScreenProps<'ReassignTask'>): ReactElement {
  const { t } = useTranslation();
  const title = t('dispatch.reassignTask');
  return (
    <DispatcherGate title={title}>
      <TaskLoader id={route.params.taskId} title={title}>
        {(task) => <ReassignTaskForm key={task.id} task={task} />}
      </TaskLoader>
    </DispatcherGate>
  );
}
