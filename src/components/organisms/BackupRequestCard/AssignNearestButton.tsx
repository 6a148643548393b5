import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildBackupTaskDetails, type BackupRequest } from '@domain/backupRequests';
import type { Suggestion } from '@domain/suggestions';
import type { Task } from '@domain/tasks';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = { request: BackupRequest; suggestion: Suggestion; task: Task };

export function AssignNearestButton({ request, suggestion, task }: Props): ReactElement {
  const { t } = useTranslation();
  const offerTasks = useCommand('offerTasks');
  const isDoubleTapWindow = useIsDoubleTapWindow(suggestion.member_id);
  // Nothing closes on saving: the offer replaces this button with the next member's.
  const { isSubmitting, submitOnce } = useSubmitOnce(() => undefined);

  function offerBackupTask(): void {
    const title = t('backup.taskTitle', { title: task.title });
    const details = buildBackupTaskDetails(request, task, title);
    void submitOnce(() => offerTasks(details, [suggestion.member_id]));
  }

  return (
    <Button
      disabled={isDoubleTapWindow}
      label={t('backup.assignNearest')}
      loading={isSubmitting}
      onPress={offerBackupTask}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
