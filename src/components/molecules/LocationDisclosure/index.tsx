import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { InfoLine } from '@/components/atoms/InfoLine';
import { BottomSheet } from '@/components/molecules/BottomSheet';

type Props = { onAnswer: (isAccepted: boolean) => void };

/** Google Play requires this disclosure before the system asks for background location. */
export function LocationDisclosure({ onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      alwaysOnTop
      footer={
        <>
          <Button
            label={t('readiness.disclosure.accept')}
            onPress={() => onAnswer(true)}
            size="large"
          />
          <Button
            label={t('readiness.disclosure.decline')}
            onPress={() => onAnswer(false)}
            variant="secondary"
          />
        </>
      }
      onClose={() => onAnswer(false)}
      title={t('readiness.disclosure.title')}
      visible
    >
      <AppText>{t('readiness.disclosure.purpose')}</AppText>
      <InfoLine icon={Timer} text={t('readiness.disclosure.duration')} />
      <InfoLine icon={ShieldCheck} text={t('readiness.disclosure.audience')} />
      <InfoLine icon={MapPin} text={t('readiness.disclosure.choice')} />
    </BottomSheet>
  );
}
