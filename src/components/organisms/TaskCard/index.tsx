import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@domain/tasks';
import { SECOND_MS } from '@domain/time';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { IncidentIcon } from '@/components/molecules/IncidentIcon';
import { ListRow } from '@/components/molecules/ListRow';
import { TaskStatusPill } from '@/components/molecules/TaskStatusPill';
import { useOfferProgress } from '@/hooks/engagements/useOfferProgress';
import { useUnansweredTaskOffer } from '@/hooks/engagements/useUnansweredOffers';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRow } from '@/hooks/rows/useRows';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import { useTaskEta } from '@/hooks/tasks/useTaskEta';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { task: Task };

const AGE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export function TaskCard({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAge } = useFormatters();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const assignee = useRow('members', task.assignee_id);
  const eta = useTaskEta(task);
  const isUnsent = useIsUnsent(task.id);
  const offerProgress = useOfferProgress(useUnansweredTaskOffer(task.id));
  // A field member's list holds only their own tasks.
  const subject = useHasRole('dispatcher')
    ? (assignee?.full_name ?? t('common.formerMember'))
    : t(`labels.incidentType.${task.type}`);
  const timing = eta
    ? t(`tasks.eta.${eta.kind}`, { replace: eta })
    : formatAge(nowMs - Date.parse(task.updated_at));

  return (
    <Card onPress={() => navigation.navigate('Task', { taskId: task.id })}>
      <ListRow
        leading={<IncidentIcon type={task.type} />}
        maxTitleLines={3}
        subtitle={`${subject} · ${offerProgress ?? timing}`}
        title={task.title}
        trailing={<TaskStatusPill status={task.status} />}
      />
      {isUnsent && <InfoLine color="warning" icon={Clock} size="small" text={t('common.unsent')} />}
    </Card>
  );
}
