import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/atoms/Touchable';
import { Banner } from '@/components/molecules/Banner';
import { useNotificationAccess } from '@/hooks/pushes/useNotificationAccess';

export function SoundBlockedBanner(): null | ReactElement {
  const { t } = useTranslation();
  const { isSoundBlocked } = useNotificationAccess();
  if (!isSoundBlocked) {
    return null;
  }

  // Needs no handler: the browser adapter resumes audio on any click or key press.
  return (
    <Touchable>
      <Banner icon={VolumeX} message={t('desk.soundBlocked')} tone="warning" />
    </Touchable>
  );
}
