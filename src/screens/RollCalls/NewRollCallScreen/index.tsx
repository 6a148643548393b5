import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { EmptyState } from '@/components/molecules/EmptyState';
import { OperationCard } from '@/components/organisms/OperationCard';
import { AppScreen } from '@/components/templates/AppScreen';
import { useOpenOperations } from '@/hooks/operations/useOperations';
import { useOpenRollCall } from '@/hooks/rollCalls/useOpenRollCall';
import { DispatcherGate } from '@/screens/Dispatch/DispatcherGate';

export function NewRollCallScreen(): ReactElement {
  const { t } = useTranslation();
  const operations = useOpenOperations();
  const openRollCall = useOpenRollCall();

  return (
    <DispatcherGate title={t('rollCalls.title')}>
      <AppScreen title={t('rollCalls.title')}>
        {operations.length === 0 ? (
          <EmptyState
            hint={t('rollCalls.audienceHint')}
            icon={ListChecks}
            title={t('rollCalls.noOperation')}
          />
        ) : (
          <AppText color="mutedText">{t('rollCalls.chooseOperation')}</AppText>
        )}
        {operations.map((operation) => (
          <OperationCard
            key={operation.id}
            onPress={() => void openRollCall(operation)}
            operation={operation}
          />
        ))}
      </AppScreen>
    </DispatcherGate>
  );
}
