import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '@domain/tasks';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';

import { EndTaskButton } from './EndTaskButton';

type Props = { task: Task };

export function DispatcherActions({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const changeTaskStatus = useCommand('changeTaskStatus');
  const openReassignment = (): void => navigation.navigate('ReassignTask', { taskId: task.id });

  if (task.status === 'declined') {
    return <Button label={t('taskDetail.reassign')} onPress={openReassignment} size="large" />;
  }
  return (
    <View style={styles.row}>
      <Button
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditTask', { taskId: task.id })}
        style={styles.button}
        variant="secondary"
      />
      <Button
        label={t('taskDetail.reassign')}
        onPress={openReassignment}
        style={styles.button}
        variant="secondary"
      />
      <EndTaskButton
        action="cancel"
        onConfirm={() => changeTaskStatus(task, 'cancelled')}
        style={styles.button}
        taskTitle={task.title}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
