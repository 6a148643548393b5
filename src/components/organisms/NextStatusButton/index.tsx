import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { getNextStatus, type Task } from '@domain/tasks';
import { Button } from '@/components/atoms/Button';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = {
  style?: StyleProp<ViewStyle>;
  task: Task;
};

export function NextStatusButton({ style, task }: Props): null | ReactElement {
  const { t } = useTranslation();
  const changeTaskStatus = useCommand('changeTaskStatus');
  const [isSaving, startSaving] = useTransition();
  // An id rather than a flag, so that the question closes if `task` becomes another task.
  const [confirmingTaskId, setConfirmingTaskId] = useState<null | string>(null);
  const isDoubleTapWindow = useIsDoubleTapWindow(`${task.id}:${task.status}`);
  const nextStatus = getNextStatus(task.status);
  if (nextStatus === null) {
    return null;
  }

  const saveNextStatus = (): void => {
    startSaving(async () => {
      await changeTaskStatus(task, nextStatus);
      setConfirmingTaskId(null);
    });
  };

  return (
    <>
      <Button
        disabled={isSaving || isDoubleTapWindow}
        label={t(`labels.taskStatus.${nextStatus}`)}
        onPress={nextStatus === 'completed' ? () => setConfirmingTaskId(task.id) : saveNextStatus}
        size="large"
        style={style}
      />
      <ConfirmSheet
        cancelLabel={t('tasks.complete.dismiss')}
        confirmLabel={t('tasks.complete.action')}
        confirmVariant="primary"
        loading={isSaving}
        message={t('tasks.complete.message', { title: task.title })}
        onClose={() => setConfirmingTaskId(null)}
        onConfirm={saveNextStatus}
        title={t('tasks.complete.title')}
        visible={confirmingTaskId === task.id}
      />
    </>
  );
}
