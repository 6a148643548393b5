import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sos } from '@domain/sos';
import { Button } from '@/components/atoms/Button';
import { InfoLine } from '@/components/atoms/InfoLine';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { SosDetails } from '@/components/organisms/SosCard/SosDetails';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import { useSosSummary } from '@/hooks/sos/useSosSummary';

type Props = { sos: Sos };

/** The alarm for another member's SOS. */
export function SosPrompt({ sos }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, title } = useSosSummary(sos);
  const canAcknowledge = useHasRole('dispatcher') && status === 'sent';
  const answerPrompt = useCommand(canAcknowledge ? 'acknowledgeSos' : 'dismissSosPrompt');
  return (
    <BottomSheet
      alwaysOnTop
      footer={
        <Button
          label={t(canAcknowledge ? 'sos.acknowledge' : 'sos.dismiss')}
          onPress={() => void answerPrompt(sos)}
          size="large"
          variant="danger"
        />
      }
      header={<InfoLine color="danger" icon={Siren} text={t('sos.needsHelp')} />}
      title={title}
      visible
    >
      <SosDetails hasMap sos={sos} />
    </BottomSheet>
  );
}
