import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRequest } from '@domain/backupRequests';
import { truncateLabel } from '@domain/text';
import { SECOND_MS } from '@domain/time';
import { AppText } from '@/components/atoms/AppText';
import { InfoLine } from '@/components/atoms/InfoLine';
import { AttentionCard } from '@/components/molecules/AttentionCard';
import { AssignActions } from '@/components/organisms/BackupRequestCard/AssignActions';
import { PositionLine } from '@/components/organisms/BackupRequestCard/PositionLine';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRowDetail } from '@/hooks/rows/useRowDetail';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { request: BackupRequest };

/** The heading opens the requester's task, which has the whole note and Cancel request. */
export function OpenBackupCard({ request }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAge } = useFormatters();
  const name = useRow('members', request.requester_id)?.full_name ?? t('common.formerMember');
  const { row: task } = useRowDetail('tasks', request.task_id);
  const isUnsent = useIsUnsent(request.id);
  const age = formatAge(useNow(SECOND_MS) - Date.parse(request.created_at));

  return (
    <AttentionCard
      icon={Users}
      onPress={() => navigation.navigate('Task', { taskId: request.task_id })}
      subtitle={`${truncateLabel(name)} · ${age}`}
      title={t('backup.cardTitle', { assigned: request.assigned_count, requested: request.count })}
      tone="warning"
    >
      {request.note ? <AppText numberOfLines={3}>{request.note}</AppText> : null}
      {isUnsent && <InfoLine color="warning" icon={Clock} size="small" text={t('common.unsent')} />}
      {task && <PositionLine request={request} task={task} />}
      {task && <AssignActions request={request} task={task} />}
    </AttentionCard>
  );
}
