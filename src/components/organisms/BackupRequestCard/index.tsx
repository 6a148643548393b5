import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRequest } from '@domain/backupRequests';
import type { Tone } from '@/assets/theme/colors';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { IconTile } from '@/components/atoms/IconTile';
import { InfoLine } from '@/components/atoms/InfoLine';
import { ListRow } from '@/components/molecules/ListRow';
import { useBackupSummary } from '@/hooks/backup/useBackupSummary';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRowDetail } from '@/hooks/rows/useRowDetail';
import { useRow } from '@/hooks/rows/useRows';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { AssignNearestButton } from './AssignNearestButton';
import { PositionLine } from './PositionLine';
import { RequestActions } from './RequestActions';

type Props = {
  /** `task` omits the requester and the task, which the screen around it names. */
  placement: 'list' | 'task';
  request: BackupRequest;
};

const TONE_BY_STATUS: Record<BackupRequest['status'], Tone> = {
  assigned: 'success',
  cancelled: 'neutral',
  open: 'warning',
};

export function BackupRequestCard({ placement, request }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requesterName =
    useRow('members', request.requester_id)?.full_name ?? t('common.formerMember');
  const { row: task } = useRowDetail('tasks', request.task_id);
  const summary = useBackupSummary(request);
  const isUnsent = useIsUnsent(request.id);
  const isDispatcher = useHasRole('dispatcher');
  const isOpen = request.status === 'open';
  const title = placement === 'list' ? requesterName : t(`backup.status.${request.status}`);

  return (
    <Card aria-label={title} tone={isOpen ? 'warning' : undefined}>
      <ListRow
        leading={<IconTile icon={Users} tone={TONE_BY_STATUS[request.status]} />}
        subtitle={summary}
        title={title}
      />
      {isUnsent && <InfoLine color="warning" icon={Clock} text={t('common.unsent')} />}
      {request.note ? (
        <AppText selectable variant="bodyLarge">
          {request.note}
        </AppText>
      ) : null}
      {placement === 'list' && task && (
        <>
          <PositionLine request={request} task={task} />
          <ListRow
            leading={<Icon color="mutedText" icon={ClipboardList} />}
            onPress={() => navigation.navigate('Task', { taskId: task.id })}
            subtitle={t(`labels.taskStatus.${task.status}`)}
            title={task.title}
          />
        </>
      )}
      {isOpen && isDispatcher && task && <AssignNearestButton request={request} task={task} />}
      {/* Keyed, because a list recycles this card while a confirmation may be open. */}
      {isOpen && <RequestActions key={request.id} request={request} />}
    </Card>
  );
}
