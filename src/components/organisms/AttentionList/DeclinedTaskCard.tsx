import UserX from 'lucide-react-native/icons/user-x';
import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@domain/tasks';
import { truncateLabel } from '@domain/text';
import { AppText } from '@/components/atoms/AppText';
import { AttentionCard } from '@/components/molecules/AttentionCard';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useTaskEngagement } from '@/hooks/engagements/useTaskEngagement';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useRow } from '@/hooks/rows/useRows';

type Props = { task: Task };

export function DeclinedTaskCard({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useRow('members', task.assignee_id)?.full_name ?? t('common.formerMember');
  const reason = useTaskEngagement(task)?.decline_reason;
  const dismissTask = useCommand('dismissTask');
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSaving, startSaving] = useTransition();

  const confirmDismissal = (): void => {
    startSaving(async () => {
      await dismissTask(task);
      setIsConfirming(false);
    });
  };

  return (
    <AttentionCard
      icon={UserX}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
      primaryAction={{
        label: t('taskDetail.reassign'),
        onPress: () => navigation.navigate('ReassignTask', { taskId: task.id }),
      }}
      secondaryActions={[
        { label: t('paging.dismiss.action'), onPress: () => setIsConfirming(true) },
      ]}
      subtitle={[name, task.title].map(truncateLabel).join(' · ')}
      title={t('attention.kinds.declined_task')}
      tone="warning"
    >
      {reason ? <AppText numberOfLines={3}>{reason}</AppText> : null}
      <ConfirmSheet
        confirmLabel={t('paging.dismiss.action')}
        loading={isSaving}
        message={t('paging.dismiss.message', { title: task.title })}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmDismissal}
        title={t('paging.dismiss.title')}
        visible={isConfirming}
      />
    </AttentionCard>
  );
}
