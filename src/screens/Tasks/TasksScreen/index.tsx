import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useConnection } from '@/hooks/session/useConnection';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { TaskList } from './TaskList';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDispatcher = useHasRole('dispatcher');
  const { lastSyncAt, status } = useConnection();
  const placeholder =
    status === 'offline' ? (
      <EmptyState
        hint={t('taskList.notSynced')}
        icon={CloudOff}
        title={t('errors.no_connection')}
        tone="warning"
      />
    ) : (
      <SkeletonList />
    );

  return (
    <AppScreen
      headerActions={
        isDispatcher && (
          <Button
            icon={Plus}
            label={t('taskList.newTask')}
            onPress={() => navigation.navigate('NewTask')}
          />
        )
      }
      scrollable={false}
      title={t('tabs.tasks')}
    >
      {lastSyncAt === null ? placeholder : <TaskList />}
    </AppScreen>
  );
}
