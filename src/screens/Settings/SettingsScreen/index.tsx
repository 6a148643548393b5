import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { EmergencyNotice } from '@/components/molecules/EmergencyNotice';
import { SignOutButton } from '@/components/organisms/SignOutButton';
import { AppScreen } from '@/components/templates/AppScreen';

import { AccountSection } from './AccountSection';
import { AdministrationSection } from './AdministrationSection';
import { DeviceSection } from './DeviceSection';
import { DutySection } from './DutySection';
import { LanguageSection } from './LanguageSection';
import { NotificationsSection } from './NotificationsSection';
import { ProfileSection } from './ProfileSection';
import { SharingSection } from './SharingSection';
import { ThemeSection } from './ThemeSection';
import { UnsentSection } from './UnsentSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppScreen title={t('tabs.settings')}>
      <ProfileSection />
      <DutySection />
      <SharingSection />
      <DeviceSection />
      <AdministrationSection />
      <UnsentSection />
      <NotificationsSection />
      <LanguageSection />
      <ThemeSection />
      <AccountSection />
      <Card>
        <EmergencyNotice />
      </Card>
      <SignOutButton />
    </AppScreen>
  );
}
