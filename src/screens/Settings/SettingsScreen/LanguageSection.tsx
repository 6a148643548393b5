import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { LanguagePicker } from '@/components/organisms/LanguagePicker';
import { useIsSettingUnsent } from '@/hooks/settings/useIsSettingUnsent';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const isUnsent = useIsSettingUnsent('locale');
  return (
    <Card>
      <AppText variant="subheading">{t('settings.language')}</AppText>
      <LanguagePicker />
      {isUnsent && (
        <InfoLine color="warning" icon={Clock} size="small" text={t('settings.unsent')} />
      )}
    </Card>
  );
}
