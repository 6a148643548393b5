import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@domain/tasks';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { InfoLine } from '@/components/atoms/InfoLine';
import { APPEARANCE_BY_INCIDENT_TYPE } from '@/components/molecules/IncidentIcon';
import { ListRow } from '@/components/molecules/ListRow';
import { PriorityPill } from '@/components/molecules/PriorityPill';
import { TargetLine } from '@/components/molecules/TargetLine';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRowDetail } from '@/hooks/rows/useRowDetail';
import { useRow, useRows } from '@/hooks/rows/useRows';

type Props = { task: Task };

function OperationLink({ operationId }: { operationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { row: operation } = useRowDetail('operations', operationId);
  return (
    <ListRow
      leading={<Icon color="mutedText" icon={Siren} />}
      onPress={() => navigation.navigate('Operation', { operationId })}
      subtitle={operation && t('taskDetail.operation')}
      title={operation?.title ?? t('taskDetail.operation')}
    />
  );
}

/** Finds the requester through their unit, because a field member cannot read another's task. */
function RequesterLine({ requestingTaskId }: { requestingTaskId: string }): null | ReactElement {
  const { t } = useTranslation();
  const unit = useRows('units').find(({ task_id }) => task_id === requestingTaskId);
  const requester = useRow('members', unit?.member_id);
  return requester ? (
    <InfoLine icon={Users} text={t('backup.forMember', { name: requester.full_name })} />
  ) : null;
}

export function DetailsCard({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = APPEARANCE_BY_INCIDENT_TYPE[task.type];
  return (
    <Card>
      <ListRow
        leading={<Icon color={tone} icon={icon} />}
        title={t(`labels.incidentType.${task.type}`)}
        trailing={<PriorityPill priority={task.priority} />}
      />
      {task.description ? <AppText selectable>{task.description}</AppText> : null}
      {task.backup_of !== null && <RequesterLine requestingTaskId={task.backup_of} />}
      <TargetLine incident={task} />
      {task.operation_id !== null && <OperationLink operationId={task.operation_id} />}
    </Card>
  );
}
