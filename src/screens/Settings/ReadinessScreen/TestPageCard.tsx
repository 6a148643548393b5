import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useTestPage } from '@/hooks/readiness/useTestPage';
import { usePreferences } from '@/hooks/session/usePreferences';

const DELAY_SECONDS = 15;

export function TestPageCard(): ReactElement {
  const { t } = useTranslation();
  const { errorMessage, isPending, requestTestPage } = useTestPage();
  const isMuted = usePreferences().preferences.mutedPushCategories.includes('assignment');
  const [isDelayed, setIsDelayed] = useState(false);

  return (
    <Card>
      <AppText variant="subheading">{t('readiness.testPage.title')}</AppText>
      <AppText color="mutedText">{t('readiness.testPage.hint')}</AppText>
      {isMuted && <Banner icon={BellOff} message={t('readiness.testPage.muted')} tone="warning" />}
      <SwitchRow
        onValueChange={setIsDelayed}
        subtitle={t('readiness.testPage.delayHint')}
        title={t('readiness.testPage.delay', { seconds: DELAY_SECONDS })}
        value={isDelayed}
      />
      {errorMessage ? <Banner message={errorMessage} tone="danger" /> : null}
      <Button
        icon={BellRing}
        label={t('readiness.testPage.send')}
        loading={isPending}
        onPress={() => requestTestPage(isDelayed ? DELAY_SECONDS : 0)}
        variant="secondary"
      />
    </Card>
  );
}
