import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/molecules/Banner';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';
import { useOpenSos } from '@/hooks/sos/useOpenSos';

import { SosStatusBanner } from './SosStatusBanner';

/** Shows for as long as an SOS is open, and leads back to it. */
export function SosBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ownSos, receivedSos } = useOpenSos();
  const name = useRow('members', receivedSos[0]?.member_id)?.full_name ?? t('common.formerMember');
  const memberCount = receivedSos.length;
  const action = { label: t('sos.open'), onPress: () => navigation.navigate('Sos') };
  return (
    <>
      {ownSos && <SosStatusBanner action={action} shape="strip" size="small" sos={ownSos} />}
      {memberCount > 0 && (
        <Banner
          action={action}
          icon={Siren}
          message={memberCount === 1 ? t('sos.from', { name }) : t('sos.several', { memberCount })}
          shape="strip"
          size="small"
          tone="danger"
        />
      )}
    </>
  );
}
