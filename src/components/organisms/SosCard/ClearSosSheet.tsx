import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sos } from '@domain/sos';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useSosSummary } from '@/hooks/sos/useSosSummary';

type Props = { onClose: () => void; sos: Sos };

export function ClearSosSheet({ onClose, sos }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOwn, senderName } = useSosSummary(sos);
  const clearSos = useCommand('clearSos');
  const action = isOwn ? 'withdraw' : 'clear';
  return (
    <ConfirmSheet
      alwaysOnTop
      cancelLabel={t(`sos.${action}.keep`)}
      confirmLabel={t(`sos.${action}.action`)}
      message={t(`sos.${action}.message`, { name: senderName })}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        void clearSos(sos);
      }}
      title={t(`sos.${action}.title`)}
      visible
    />
  );
}
