import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { FirstSyncState } from '@/components/organisms/FirstSyncState';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useConnection } from '@/hooks/session/useConnection';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { TaskList } from './TaskList';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDispatcher = useHasRole('dispatcher');
  const { lastSyncAt } = useConnection();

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
      {lastSyncAt === null ? <FirstSyncState /> : <TaskList />}
    </AppScreen>
  );
}
