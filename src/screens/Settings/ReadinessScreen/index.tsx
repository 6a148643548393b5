import Monitor from 'lucide-react-native/icons/monitor';
import Power from 'lucide-react-native/icons/power';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { Banner } from '@/components/molecules/Banner';
import { AppScreen } from '@/components/templates/AppScreen';
import { useReadiness } from '@/hooks/readiness/useReadiness';

import { APPEARANCE_BY_CHECK_STATUS } from '../readinessAppearance';
import { CheckCard } from './CheckCard';
import { TestPageCard } from './TestPageCard';

export function ReadinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { checks, status, summary } = useReadiness();

  return (
    <AppScreen title={t('readiness.title')}>
      <Banner {...APPEARANCE_BY_CHECK_STATUS[status]} message={summary} />
      {checks.map((check) => (
        <CheckCard check={check} key={check.name} />
      ))}
      <TestPageCard />
      <Card>
        <AppText variant="subheading">{t('readiness.limits.title')}</AppText>
        <AppText color="mutedText">{t('readiness.limits.reason')}</AppText>
        <InfoLine icon={Smartphone} text={t('readiness.limits.ios')} />
        <InfoLine icon={Power} text={t('readiness.limits.android')} />
        <InfoLine icon={Monitor} text={t('readiness.limits.browser')} />
      </Card>
    </AppScreen>
  );
}
