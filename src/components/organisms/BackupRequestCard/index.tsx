import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRequest } from '@domain/backupRequests';
import type { Task } from '@domain/tasks';
import type { Tone } from '@/assets/theme/colors';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { InfoLine } from '@/components/atoms/InfoLine';
import { ListRow } from '@/components/molecules/ListRow';
import { useBackupSummary } from '@/hooks/backup/useBackupSummary';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { AssignActions } from './AssignActions';
import { CancelRequestButton } from './CancelRequestButton';

type Props = { request: BackupRequest; task: Task };

const TONE_BY_STATUS: Record<BackupRequest['status'], Tone> = {
  assigned: 'success',
  cancelled: 'neutral',
  open: 'warning',
};

/** A request on the screen of the task that made it. */
export function BackupRequestCard({ request, task }: Props): ReactElement {
  const { t } = useTranslation();
  const summary = useBackupSummary(request);
  const isUnsent = useIsUnsent(request.id);
  const isDispatcher = useHasRole('dispatcher');
  const isOpen = request.status === 'open';
  const title = t(`backup.status.${request.status}`);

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
      {isOpen && isDispatcher && <AssignActions request={request} task={task} />}
      {isOpen && <CancelRequestButton request={request} />}
    </Card>
  );
}
