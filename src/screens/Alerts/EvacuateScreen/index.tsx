import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { EmptyState } from '@/components/molecules/EmptyState';
import { EvacuationSheet } from '@/components/organisms/EvacuationSheet';
import { OperationCard } from '@/components/organisms/OperationCard';
import { AppScreen } from '@/components/templates/AppScreen';
import { useOpenOperations } from '@/hooks/operations/useOperations';
import { DispatcherGate } from '@/screens/Dispatch/DispatcherGate';
import type { ScreenProps } from '@/types/navigation';

export function EvacuateScreen({ route }: ScreenProps<'Evacuate'>): ReactElement {
  const { t } = useTranslation();
  const operations = useOpenOperations();
  const [selectedId, setSelectedId] = useState(route.params?.operationId ?? null);
  const selected = operations.find(({ id }) => id === selectedId);
  const title = t('alerts.evacuation.order');

  return (
    <DispatcherGate title={title}>
      <AppScreen title={title}>
        {operations.length === 0 ? (
          <EmptyState
            hint={t('alerts.evacuation.noOperationHint')}
            icon={LogOut}
            title={t('rollCalls.noOperation')}
          />
        ) : (
          <AppText color="mutedText">{t('alerts.evacuation.chooseOperation')}</AppText>
        )}
        {operations.map((operation) => (
          <OperationCard
            key={operation.id}
            onPress={() => setSelectedId(operation.id)}
            operation={operation}
          />
        ))}
        {selected && <EvacuationSheet onClose={() => setSelectedId(null)} operation={selected} />}
      </AppScreen>
    </DispatcherGate>
  );
}
