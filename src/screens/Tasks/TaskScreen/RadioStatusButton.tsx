import Radio from 'lucide-react-native/icons/radio';
import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRadioStatuses, type RadioStatus, type Task } from '@domain/tasks';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { ChipGroup } from '@/components/molecules/ChipGroup';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = { task: Task };

export function RadioStatusButton({ task }: Props): null | ReactElement {
  const { t } = useTranslation();
  const changeTaskStatus = useCommand('changeTaskStatus');
  const [isOpen, setIsOpen] = useState(false);
  // Nothing is preselected, so that a double tap records no status.
  const [selection, setSelection] = useState<null | RadioStatus>(null);
  const [isSaving, startSaving] = useTransition();
  const statuses = listRadioStatuses(task);
  const selectedStatus = statuses.find((status) => status === selection);

  function recordStatus(): void {
    startSaving(async () => {
      if (selectedStatus && (await changeTaskStatus(task, selectedStatus))) {
        setIsOpen(false);
      }
    });
  }

  function openSheet(): void {
    setSelection(null);
    setIsOpen(true);
  }

  if (statuses.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        icon={Radio}
        label={t('taskDetail.radio.action')}
        onPress={openSheet}
        variant="secondary"
      />
      <BottomSheet
        footer={
          <Button
            disabled={!selectedStatus}
            label={t('common.save')}
            loading={isSaving}
            onPress={recordStatus}
            size="large"
          />
        }
        onClose={() => setIsOpen(false)}
        title={t('taskDetail.radio.action')}
        visible={isOpen}
      >
        <AppText color="mutedText">{t('taskDetail.radio.hint')}</AppText>
        <ChipGroup
          label={t('taskDetail.radio.status')}
          onChange={setSelection}
          options={statuses.map((value) => ({ label: t(`labels.taskStatus.${value}`), value }))}
          value={selectedStatus}
        />
      </BottomSheet>
    </>
  );
}
