import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminGate } from '@/components/templates/AdminGate';

import { HomeViewPicker } from './HomeViewPicker';

export function HomeViewScreen(): ReactElement {
  const { t } = useTranslation();
  return <AdminGate title={t('organization.homeView.title')}>{() => <HomeViewPicker />}</AdminGate>;
}
