import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoLine } from '@/components/atoms/InfoLine';

export function EmergencyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <InfoLine color="mutedText" icon={PhoneOff} size="small" text={t('settings.emergencyNotice')} />
  );
}
