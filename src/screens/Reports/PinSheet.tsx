import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';
import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { TargetPicker } from '@/components/organisms/TargetPicker';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';

type Props = {
  initialPin: Coordinates | null;
  onClose: () => void;
  /** Resolves true once the pin is stored. */
  onSave: (pin: Coordinates) => Promise<boolean>;
};

export function PinSheet({ initialPin, onClose, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState(initialPin);
  // Saving an unmoved fix as a pin would exempt the member's position from retention.
  const [isMoved, setIsMoved] = useState(false);
  const { isSubmitting, submitOnce } = useSubmitOnce(onClose);

  function movePin(coordinates: Coordinates | null): void {
    setPin(coordinates);
    setIsMoved(true);
  }

  function savePin(): void {
    if (pin) {
      void submitOnce(() => onSave(pin));
    }
  }

  return (
    <BottomSheet
      footer={
        <Button
          disabled={!isMoved || pin === null}
          label={t('common.save')}
          loading={isSubmitting}
          onPress={savePin}
          size="large"
        />
      }
      onClose={onClose}
      title={t('reports.position.sheetTitle')}
      visible
    >
      <TargetPicker isInSheet onChange={movePin} value={pin} />
    </BottomSheet>
  );
}
