import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '@domain/tasks';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { NextStatusButton } from '@/components/organisms/NextStatusButton';
import { SharingNotice } from '@/components/organisms/SharingNotice';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

type Props = { task: Task };

export function AssigneeActions({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDoubleTapWindow = useIsDoubleTapWindow(task.id);
  return (
    <>
      <SharingNotice />
      <View style={styles.actions}>
        <NextStatusButton style={styles.nextStatus} task={task} />
        <Button
          disabled={isDoubleTapWindow}
          label={t('backup.request')}
          onPress={() => navigation.navigate('RequestBackup', { taskId: task.id })}
          size="large"
          variant="secondary"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  nextStatus: { flexGrow: 1 },
});
