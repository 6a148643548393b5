import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@domain/tasks';
import { Button } from '@/components/atoms/Button';
import { NextStatusButton } from '@/components/organisms/NextStatusButton';
import { SharingNotice } from '@/components/organisms/SharingNotice';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

type Props = { backupRequestCount: number; task: Task };

export function AssigneeActions({ backupRequestCount, task }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SharingNotice />
      <Button
        icon={Users}
        label={t('backup.request')}
        onPress={() => navigation.navigate('RequestBackup', { taskId: task.id })}
        size="large"
        variant="secondary"
      />
      {/* The key restarts the double-tap guard: this button appears where the request was submitted. */}
      <NextStatusButton key={backupRequestCount} task={task} />
    </>
  );
}
