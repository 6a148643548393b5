import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PUSH_CATEGORIES, type PushCategory } from '@domain/pushes';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { NotificationPermissionBanner } from '@/components/organisms/NotificationPermissionBanner';
import { useNotificationAccess } from '@/hooks/pushes/useNotificationAccess';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import { usePreferences } from '@/hooks/session/usePreferences';

import { StayReachableRow } from './StayReachableRow';

const SWITCH_CATEGORIES = PUSH_CATEGORIES.filter((category) => category !== 'stand_down');

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');
  const { isSoundBlocked } = useNotificationAccess();
  const { changePreferences, preferences } = usePreferences();
  const categories = SWITCH_CATEGORIES.filter(
    (category) => isDispatcher || category !== 'dispatch',
  );

  const setCategoryEnabled = (category: PushCategory, isEnabled: boolean): void => {
    const others = preferences.mutedPushCategories.filter((muted) => muted !== category);
    changePreferences({ mutedPushCategories: isEnabled ? others : [...others, category] });
  };

  return (
    <Card>
      <AppText variant="subheading">{t('notifications.title')}</AppText>
      <NotificationPermissionBanner />
      {isSoundBlocked && (
        <Banner icon={VolumeX} message={t('notifications.soundBlocked')} tone="warning" />
      )}
      <StayReachableRow />
      {categories.map((category) => (
        <SwitchRow
          key={category}
          onValueChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          title={t(`notifications.categories.${category}`)}
          value={!preferences.mutedPushCategories.includes(category)}
        />
      ))}
      <AppText color="mutedText" variant="caption">
        {t('notifications.mandatoryHint')}
      </AppText>
    </Card>
  );
}
