import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Banner } from '@/components/molecules/Banner';
import { EmergencyNotice } from '@/components/molecules/EmergencyNotice';
import { ListRow } from '@/components/molecules/ListRow';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { DeleteAccountButton } from '@/components/organisms/DeleteAccountButton';
import { NotificationPermissionBanner } from '@/components/organisms/NotificationPermissionBanner';
import { SignOutButton } from '@/components/organisms/SignOutButton';
import { CenteredCardLayout } from '@/components/templates/CenteredCardLayout';
import { useAccountRefresh } from '@/hooks/auth/useAccountRefresh';
import { useOrganizationName } from '@/hooks/auth/useOrganizationName';
import { useUnsentItems } from '@/hooks/outbox/useUnsentItems';
import { useIsPhone } from '@/hooks/runtime/useIsPhone';
import { useConnection } from '@/hooks/session/useConnection';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';

const APPEARANCE_BY_STATE = {
  pending: { icon: Hourglass, tone: 'warning' },
  rejected: { icon: UserX, tone: 'danger' },
  suspended: { icon: Ban, tone: 'danger' },
  unknown: { icon: RefreshCw, tone: 'neutral' },
} as const;

export function WaitingScreen(): ReactElement {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const organizationName = useOrganizationName();
  const isOffline = useConnection().status === 'offline';
  const isPhone = useIsPhone();
  const unsentCount = useUnsentItems().length;
  const { isRefreshing, refreshAccount } = useAccountRefresh();
  const state = member === undefined || member.status === 'active' ? 'unknown' : member.status;

  return (
    <CenteredCardLayout
      footer={<EmergencyNotice />}
      subtitle={t(`auth.waiting.${state}.message`)}
      title={t(`auth.waiting.${state}.title`)}
    >
      {member && (
        <ListRow
          leading={<IconTile {...APPEARANCE_BY_STATE[state]} />}
          subtitle={member.email}
          title={organizationName ?? member.full_name}
        />
      )}
      {!member && !isOffline && <SkeletonList rowCount={1} />}
      {member?.status_reason ? (
        <AppText>{t('members.statusReason', { reason: member.status_reason })}</AppText>
      ) : null}
      {isOffline && <Banner icon={CloudOff} message={t('auth.waiting.offline')} tone="warning" />}
      {unsentCount > 0 && (
        <Banner
          icon={Clock}
          message={t('auth.waiting.unsent', { count: unsentCount })}
          tone="warning"
        />
      )}
      {isPhone && state === 'pending' && <NotificationPermissionBanner />}
      <Button
        icon={RefreshCw}
        label={t('auth.waiting.refresh')}
        loading={isRefreshing}
        onPress={refreshAccount}
        size="large"
      />
      <SignOutButton />
      <DeleteAccountButton variant="ghost" />
    </CenteredCardLayout>
  );
}
