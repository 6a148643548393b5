import LocateOff from 'lucide-react-native/icons/locate-off';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoLine } from '@/components/atoms/InfoLine';
import { Banner } from '@/components/molecules/Banner';
import { useConnection } from '@/hooks/session/useConnection';
import { useSharingStatus } from '@/hooks/sharing/useSharingStatus';

type Props = { showsTitles: boolean };

/** What the running tracker is achieving. */
export function RecordingLine({ showsTitles }: Props): ReactElement {
  const { t } = useTranslation();
  const { engagementTitles, gps } = useSharingStatus();
  const isOnline = useConnection().status === 'online';

  if (gps === 'storage_full') {
    return <Banner message={t('sharing.gps.storage_full')} tone="danger" />;
  }
  if (gps !== 'ok') {
    return (
      <InfoLine color="warning" icon={LocateOff} size="small" text={t(`sharing.gps.${gps}`)} />
    );
  }
  const titles = engagementTitles.map((title) => `“${title}”`).join(', ');
  const text = showsTitles
    ? t(isOnline ? 'sharing.active' : 'sharing.recordingOffline', { titles })
    : t(isOnline ? 'background.sharing' : 'background.recordingOffline');
  return (
    <InfoLine color={isOnline ? 'success' : 'warning'} icon={Radio} size="small" text={text} />
  );
}
