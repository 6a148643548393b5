import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sos } from '@domain/sos';
import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { ClearSosSheet } from '@/components/organisms/SosCard/ClearSosSheet';
import { SosDetails } from '@/components/organisms/SosCard/SosDetails';
import { SosSharing } from '@/components/organisms/SosCard/SosSharing';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = { sos: Sos };

export function OwnSosPrompt({ sos }: Props): ReactElement {
  const { t } = useTranslation();
  const dismissSosPrompt = useCommand('dismissSosPrompt');
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  if (isWithdrawing) {
    return <ClearSosSheet onClose={() => setIsWithdrawing(false)} sos={sos} />;
  }
  return (
    <BottomSheet
      alwaysOnTop
      footer={
        <>
          <SosSharing sos={sos} />
          <Button
            label={t('sos.withdraw.action')}
            onPress={() => setIsWithdrawing(true)}
            variant="secondary"
          />
        </>
      }
      onClose={() => void dismissSosPrompt(sos)}
      title={t('sos.ownTitle')}
      visible
    >
      <SosDetails hasMap={false} sos={sos} />
    </BottomSheet>
  );
}
