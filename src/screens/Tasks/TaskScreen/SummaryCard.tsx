import Clock from 'lucide-react-native/icons/clock';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '@domain/tasks';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { ListRow } from '@/components/molecules/ListRow';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRow } from '@/hooks/rows/useRows';
import { useTaskEta } from '@/hooks/tasks/useTaskEta';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { task: Task };

export function SummaryCard({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormatters();
  const assignee = useRow('members', task.assignee_id);
  const team = useRow('teams', assignee?.team_id);
  const eta = useTaskEta(task);
  const isUnsent = useIsUnsent(task.id);
  const assigneeName = assignee?.full_name ?? t('common.formerMember');
  const isStale = eta?.kind === 'stale';

  const estimate = (isStale || eta?.kind === 'current') && (
    <View>
      <AppText
        align="right"
        color={isStale ? 'mutedText' : 'text'}
        style={isStale && styles.stale}
        variant={task.eta_approx ? 'heading' : 'title'}
      >
        {eta.duration}
      </AppText>
      {task.eta_distance_m !== null && (
        <AppText align="right" color="mutedText" variant="caption">
          {t(task.eta_approx ? 'taskDetail.straightLine' : 'taskDetail.byRoad', {
            distance: formatDistance(task.eta_distance_m),
          })}
        </AppText>
      )}
    </View>
  );

  return (
    <Card>
      <ListRow
        subtitle={team ? `${assigneeName} · ${team.name}` : assigneeName}
        title={task.title}
        trailing={estimate}
      />
      {isStale && (
        <InfoLine
          color="warning"
          icon={LocateOff}
          size="small"
          text={t('taskDetail.stalePosition', { age: formatAge(eta.positionAgeMs) })}
        />
      )}
      {(eta?.kind === 'sharing_off' || eta?.kind === 'unknown') && (
        <InfoLine
          color="mutedText"
          icon={LocateOff}
          size="small"
          text={t(`taskDetail.noEta.${eta.kind}`)}
        />
      )}
      {isUnsent && <InfoLine color="warning" icon={Clock} size="small" text={t('common.unsent')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  stale: { textDecorationLine: 'line-through' },
});
