import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { AppScreen } from '@/components/templates/AppScreen';
import { RowLoader } from '@/components/templates/RowLoader';
import { useLatestRollCall } from '@/hooks/rollCalls/useRollCalls';
import { DispatcherGate } from '@/screens/Dispatch/DispatcherGate';
import type { ScreenProps } from '@/types/navigation';

import { AnswerList } from './AnswerList';
import { StartButton } from './StartButton';

export function RollCallScreen({ route }: ScreenProps<'RollCall'>): ReactElement {
  const { t } = useTranslation();
  const { operationId } = route.params;
  const rollCall = useLatestRollCall(operationId);
  const title = t('rollCalls.title');

  return (
    <DispatcherGate title={title}>
      <RowLoader collection="operations" id={operationId} title={title}>
        {(operation) => (
          <AppScreen
            footer={
              operation.status === 'open' && (
                <StartButton
                  isReplacing={rollCall !== undefined}
                  key={rollCall?.id}
                  operation={operation}
                />
              )
            }
            scrollable={false}
            title={title}
          >
            {rollCall ? (
              <AnswerList key={rollCall.id} operation={operation} rollCall={rollCall} />
            ) : (
              <EmptyState
                hint={t('rollCalls.audienceHint')}
                icon={ListChecks}
                title={t('rollCalls.empty')}
              />
            )}
          </AppScreen>
        )}
      </RowLoader>
    </DispatcherGate>
  );
}
