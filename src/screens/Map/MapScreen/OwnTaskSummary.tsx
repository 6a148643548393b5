import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '@domain/tasks';
import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';
import { TaskStatusPill } from '@/components/molecules/TaskStatusPill';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useTaskEta } from '@/hooks/tasks/useTaskEta';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { task: Task };

/** Truncated, so that a long title or address never pushes the task's buttons off the map. */
export function OwnTaskSummary({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useAppNavigation();
  const isUnsent = useIsUnsent(task.id);
  const eta = useTaskEta(task);

  function getCaption(): null | string {
    if (isUnsent) {
      return t('common.unsent');
    }
    if (eta?.kind === 'current' && task.eta_distance_m !== null) {
      return `${formatDistance(task.eta_distance_m)} · ${t('tasks.eta.current', { duration: eta.duration })}`;
    }
    return eta?.kind === 'stale' ? t('tasks.eta.stale', { duration: eta.duration }) : task.address;
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
      style={styles.summary}
    >
      <AppText numberOfLines={1} variant="subheading">
        {task.title}
      </AppText>
      <View style={styles.statusRow}>
        <TaskStatusPill status={task.status} />
        <AppText
          color={isUnsent ? 'warning' : 'mutedText'}
          numberOfLines={2}
          style={styles.caption}
          variant="caption"
        >
          {getCaption()}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { flexBasis: 120, flexGrow: 1 },
  statusRow: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  summary: { borderRadius: RADIUS.control, flex: 1, gap: SPACING.xs },
});
