import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/molecules/SwitchRow';
import { usePreferences } from '@/hooks/session/usePreferences';
import { useHasForegroundService } from '@/hooks/settings/useHasForegroundService';

export function StayReachableRow(): null | ReactElement {
  const { t } = useTranslation();
  const hasForegroundService = useHasForegroundService();
  const { changePreferences, preferences } = usePreferences();
  const isEnabled = preferences.isReachableInBackground;

  return hasForegroundService ? (
    <SwitchRow
      onValueChange={(isReachableInBackground) => changePreferences({ isReachableInBackground })}
      subtitle={t(isEnabled ? 'background.stayReachableOn' : 'background.stayReachableOff')}
      title={t('background.stayReachable')}
      value={isEnabled}
    />
  ) : null;
}
