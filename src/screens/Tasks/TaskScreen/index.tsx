import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/types/navigation';

import { TaskLoader } from '../TaskLoader';
import { TaskDetail } from './TaskDetail';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TaskLoader id={route.params.taskId} title={t('taskDetail.title')}>
      {(task) => <TaskDetail key={task.id} task={task} />}
    </TaskLoader>
  );
}
