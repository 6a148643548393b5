import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/molecules/Banner';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useSharingStatus } from '@/hooks/sharing/useSharingStatus';

import { PermissionBanner } from './PermissionBanner';
import { RecordingLine } from './RecordingLine';

type Props = {
  /** Names the tasks and operations that the position is shared for. */
  showsTitles?: boolean;
};

/** Whether an engaged member's position is being shared and, if it is not, why and what to do. */
export function SharingNotice({ showsTitles = false }: Props): null | ReactElement {
  const { t } = useTranslation();
  const { sharingState } = useSharingStatus();
  const setSharingEnabled = useCommand('setSharingEnabled');
  const shareFromThisDevice = useCommand('shareFromThisDevice');

  switch (sharingState) {
    case 'not_engaged':
      return null;
    case 'other_device':
      return (
        <Banner
          action={{
            label: t('sharing.shareFromThisDevice'),
            onPress: () => void shareFromThisDevice(),
          }}
          icon={Smartphone}
          message={t('sharing.otherDevice')}
        />
      );
    case 'paused_in_background':
    case 'permission_missing':
      return <PermissionBanner />;
    case 'sharing':
      return (
        <>
          <RecordingLine showsTitles={showsTitles} />
          <PermissionBanner />
        </>
      );
    case 'switched_off':
      return (
        <Banner
          action={{ label: t('sharing.turnOn'), onPress: () => void setSharingEnabled(true) }}
          icon={MapPinOff}
          message={t('sharing.switchedOff')}
          tone="warning"
        />
      );
  }
}
