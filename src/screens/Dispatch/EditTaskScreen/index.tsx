import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFinalStatus } from '@domain/tasks';
import { useCommand } from '@/hooks/outbox/useCommand';
import { TaskLoader } from '@/screens/Tasks/TaskLoader';
import type { ScreenProps } from '@/types/navigation';

import { DispatcherGate } from '../DispatcherGate';
import { EditForm } from '../EditForm';

export function EditTaskScreen({ route }: ScreenProps<'EditTask'>): ReactElement {
  const { t } = useTranslation();
  const updateTask = useCommand('updateTask');
  const title = t('dispatch.editTask');
  return (
    <DispatcherGate title={title}>
      <TaskLoader id={route.params.taskId} title={title}>
        {(task) => (
          <EditForm
            blockingError={isFinalStatus(task.status) ? t('errors.task_finished') : undefined}
            key={task.id}
            onSave={(patch) => updateTask(task, patch)}
            row={task}
            title={title}
          />
        )}
      </TaskLoader>
    </DispatcherGate>
  );
}
