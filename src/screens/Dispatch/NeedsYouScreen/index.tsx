import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionList } from '@/components/organisms/AttentionList';
import { AppScreen } from '@/components/templates/AppScreen';

import { DispatcherGate } from '../DispatcherGate';

export function NeedsYouScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('attention.title');
  return (
    <DispatcherGate title={title}>
      <AppScreen scrollable={false} title={title}>
        <AttentionList />
      </AppScreen>
    </DispatcherGate>
  );
}
