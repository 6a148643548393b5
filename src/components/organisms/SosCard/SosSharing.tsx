import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sos } from '@domain/sos';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { SharingNotice } from '@/components/organisms/SharingNotice';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';
import { useSharingStatus } from '@/hooks/sharing/useSharingStatus';

type Props = { sos: Sos };

export function SosSharing({ sos }: Props): ReactElement {
  const { t } = useTranslation();
  const { sharingState } = useSharingStatus();
  const isSharingEnabled = useCurrentMember()?.sharing_enabled;
  const shareSosPosition = useCommand('shareSosPosition');
  const [isPending, startTransition] = useTransition();
  if (sharingState !== 'not_engaged' && sharingState !== 'switched_off') {
    return <SharingNotice />;
  }

  function sharePosition(): void {
    startTransition(async () => {
      await shareSosPosition(sos);
    });
  }

  return (
    <>
      <AppText color="mutedText" variant="caption">
        {t(isSharingEnabled ? 'sos.shareHint' : 'sos.shareHintSwitchedOff')}
      </AppText>
      <Button
        icon={LocateFixed}
        label={t('sos.share')}
        loading={isPending}
        onPress={sharePosition}
        size="large"
      />
    </>
  );
}
