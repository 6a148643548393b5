import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';

type Props = {
  action: 'cancel' | 'leave';
  onConfirm: () => Promise<boolean>;
  style?: StyleProp<ViewStyle>;
  taskTitle: string;
};

export function EndTaskButton({ action, onConfirm, style, taskTitle }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSaving, startSaving] = useTransition();
  const label = t(`taskDetail.${action}.action`);

  const confirmAction = (): void => {
    startSaving(async () => {
      await onConfirm();
      setIsConfirming(false);
    });
  };

  return (
    <>
      <Button
        label={label}
        onPress={() => setIsConfirming(true)}
        style={style}
        variant="dangerOutline"
      />
      <ConfirmSheet
        cancelLabel={t(`taskDetail.${action}.dismiss`)}
        confirmLabel={label}
        loading={isSaving}
        message={t(`taskDetail.${action}.message`, { title: taskTitle })}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmAction}
        title={t(`taskDetail.${action}.title`)}
        visible={isConfirming}
      />
    </>
  );
}
