import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sos } from '@domain/sos';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import { useSosSummary } from '@/hooks/sos/useSosSummary';

import { ClearSosSheet } from './ClearSosSheet';
import { SosDetails } from './SosDetails';
import { SosSharing } from './SosSharing';

type Props = { hasMap?: boolean; sos: Sos };

export function SosCard({ hasMap = false, sos }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOwn, status, title } = useSosSummary(sos);
  const isDispatcher = useHasRole('dispatcher');
  const acknowledgeSos = useCommand('acknowledgeSos');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card aria-label={title} tone="danger">
      <AppText color="danger" variant="heading">
        {title}
      </AppText>
      <SosDetails hasMap={hasMap} sos={sos} />
      {isOwn && <SosSharing sos={sos} />}
      {isDispatcher && !isOwn && status === 'sent' && (
        <Button
          label={t('sos.acknowledge')}
          onPress={() => void acknowledgeSos(sos)}
          size="large"
          variant="danger"
        />
      )}
      {(isOwn || isDispatcher) && (
        <Button
          label={t(isOwn ? 'sos.withdraw.action' : 'sos.clear.action')}
          onPress={() => setIsConfirming(true)}
          variant="secondary"
        />
      )}
      {isConfirming && <ClearSosSheet onClose={() => setIsConfirming(false)} sos={sos} />}
    </Card>
  );
}
