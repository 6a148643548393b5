import { useTranslation } from 'react-i18next';

import { getSosStatus, type Sos, type SosStatus } from '@domain/sos';
import type { Tone } from '@/assets/theme/colors';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRow } from '@/hooks/rows/useRows';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';

interface SosSummary {
  isOwn: boolean;
  senderName: string;
  status: SosStatus;
  statusText: string;
  title: string;
  tone: Tone;
}

const TONE_BY_STATUS: Record<SosStatus, Tone> = {
  acknowledged: 'success',
  sent: 'warning',
  unsent: 'danger',
};

export function useSosSummary(sos: Sos): SosSummary {
  const { t } = useTranslation();
  const isOwn = useCurrentMember()?.id === sos.member_id;
  const senderName = useRow('members', sos.member_id)?.full_name ?? t('common.formerMember');
  const name = useRow('members', sos.acknowledged_by)?.full_name ?? t('common.formerMember');
  const status = getSosStatus(sos);
  const isAcknowledgementUnsent = useIsUnsent(sos.id) && status === 'acknowledged' && !isOwn;
  const statusText = t(
    isOwn ? `sos.ownStatus.${status}` : `sos.status.${status === 'unsent' ? 'sent' : status}`,
    { name },
  );
  return {
    isOwn,
    senderName,
    status,
    statusText: isAcknowledgementUnsent ? t('sos.acknowledgementUnsent') : statusText,
    title: isOwn ? t('sos.ownTitle') : t('sos.from', { name: senderName }),
    tone: isAcknowledgementUnsent ? 'warning' : TONE_BY_STATUS[status],
  };
}
