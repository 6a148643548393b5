import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { EmergencyNotice } from '@/components/molecules/EmergencyNotice';
import { SosPrompt } from '@/components/organisms/SosPrompt';
import { OwnSosPrompt } from '@/components/organisms/SosPrompt/OwnSosPrompt';
import { usePromptedSos } from '@/hooks/sos/usePromptedSos';
import { useSosTrigger } from '@/hooks/sos/useSosTrigger';

export function useSosInterruption(): null | ReactElement {
  const { t } = useTranslation();
  const { closeConfirmation, isConfirmationOpen, sendSos } = useSosTrigger();
  const sos = usePromptedSos('received');
  if (isConfirmationOpen) {
    return (
      <ConfirmSheet
        alwaysOnTop
        confirmLabel={t('sos.sendNow')}
        key="sos-confirmation"
        message={t('sos.explanation')}
        onClose={closeConfirmation}
        onConfirm={sendSos}
        title={t('sos.explanationTitle')}
        visible
      >
        <EmergencyNotice />
      </ConfirmSheet>
    );
  }
  return sos ? <SosPrompt key={sos.id} sos={sos} /> : null;
}

/** Ranked separately: the sender may leave it open, and it must not hide an order to evacuate. */
export function useOwnSosInterruption(): null | ReactElement {
  const sos = usePromptedSos('own');
  return sos ? <OwnSosPrompt key={sos.id} sos={sos} /> : null;
}
