import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { AppScreen } from '@/components/templates/AppScreen';
import { useRowDetail } from '@/hooks/rows/useRowDetail';
import { SosScreen } from '@/screens/Sos/SosScreen';
import type { ScreenProps } from '@/types/navigation';

import { TaskDetail } from './TaskDetail';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  const { t } = useTranslation();
  const { error, refetch, row: task } = useRowDetail('tasks', route.params.taskId);
  if (task?.sos_id) {
    return <SosScreen />;
  }
  if (task) {
    return <TaskDetail key={task.id} task={task} />;
  }
  return (
    <AppScreen title={t('taskDetail.title')}>
      {error ? (
        <ErrorState message={t(`errors.${error.code}`)} onRetry={refetch} />
      ) : (
        <SkeletonList />
      )}
    </AppScreen>
  );
}
