import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  backupDetailsSchema,
  findBackupRequestError,
  MAX_BACKUP_COUNT,
  MAX_BACKUP_NOTE_LENGTH,
  MIN_BACKUP_COUNT,
} from '@domain/backupRequests';
import type { Task } from '@domain/tasks';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { FieldError } from '@/components/atoms/FieldError';
import { InfoLine } from '@/components/atoms/InfoLine';
import { Banner } from '@/components/molecules/Banner';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { FormTextField } from '@/components/molecules/FormTextField';
import { NumberStepper } from '@/components/molecules/NumberStepper';
import { AppScreen } from '@/components/templates/AppScreen';
import { useOpenBackupRequests } from '@/hooks/backup/useOpenBackupRequests';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';
import type { ScreenProps } from '@/types/navigation';

import { TaskLoader } from '../TaskLoader';

function RequestBackupForm({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestBackup = useCommand('requestBackup');
  const hasOpenRequest = useOpenBackupRequests().some(({ task_id }) => task_id === task.id);
  // The submit button appears where the button that opens this screen was.
  const isDoubleTapWindow = useIsDoubleTapWindow(task.id);
  const { control, formState, handleSubmit } = useZodForm(backupDetailsSchema, {
    count: MIN_BACKUP_COUNT,
    note: '',
  });
  const { field: countField } = useController({ control, name: 'count' });
  const guard = useDiscardGuard(formState.isDirty);
  const { isSubmitting, submitOnce } = useSubmitOnce(() => {
    guard.allowExit();
    navigation.popTo('Task', { taskId: task.id });
  });
  const submitRequest = handleSubmit((details) => submitOnce(() => requestBackup(task, details)));
  const errorCode = findBackupRequestError(task);

  return (
    <AppScreen
      footer={
        <>
          {errorCode !== null && <FieldError message={t(`errors.${errorCode}`)} />}
          <Button
            disabled={errorCode !== null || isDoubleTapWindow}
            icon={Users}
            label={t('backup.send')}
            loading={isSubmitting}
            onPress={() => void submitRequest()}
            size="large"
          />
        </>
      }
      subtitle={task.title}
      title={t('backup.request')}
    >
      {hasOpenRequest && !isSubmitting && (
        <Banner message={t('backup.alreadyOpen')} shape="rounded" tone="warning" />
      )}
      <Card>
        <NumberStepper
          label={t('backup.fields.count')}
          max={MAX_BACKUP_COUNT}
          min={MIN_BACKUP_COUNT}
          onChange={countField.onChange}
          value={countField.value}
        />
      </Card>
      <FormTextField
        characterLimit={MAX_BACKUP_NOTE_LENGTH}
        control={control}
        label={t('backup.fields.note')}
        multiline
        name="note"
      />
      <InfoLine color="mutedText" icon={MapPin} size="small" text={t('backup.position.hint')} />
      <DiscardSheet guard={guard} />
    </AppScreen>
  );
}

export function RequestBackupScreen({ route }: ScreenProps<'RequestBackup'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TaskLoader id={route.params.taskId} title={t('backup.request')}>
      {(task) => <RequestBackupForm key={task.id} task={task} />}
    </TaskLoader>
  );
}
