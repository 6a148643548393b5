import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/molecules/BottomSheet';

type Props = {
  alwaysOnTop?: boolean;
  cancelLabel?: string;
  /** Shown under the message, such as a field for a reason. */
  children?: ReactNode;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  loading?: boolean;
  message: string;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  visible: boolean;
};

export function ConfirmSheet({
  alwaysOnTop,
  cancelLabel,
  children,
  confirmLabel,
  confirmVariant = 'danger',
  loading,
  message,
  onClose,
  onConfirm,
  title,
  visible,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      alwaysOnTop={alwaysOnTop}
      footer={
        <>
          <Button
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
            size="large"
            variant={confirmVariant}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
            size="large"
            variant="secondary"
          />
        </>
      }
      onClose={onClose}
      title={title}
      visible={visible}
    >
      <AppText color="mutedText">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
