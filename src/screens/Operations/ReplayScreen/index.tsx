import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@domain/operations';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { useReplay } from '@/hooks/replay/useReplay';
import type { ScreenProps } from '@/types/navigation';

import { RecordGate } from '../RecordGate';
import { ReplayFrame } from './ReplayFrame';
import { ReplayPlayer } from './ReplayPlayer';

function ReplayLoader({ operation }: { operation: Operation }): ReactElement {
  const { t } = useTranslation();
  const { data: replay, error, refetch } = useReplay(operation);
  if (replay) {
    return <ReplayPlayer operation={operation} replay={replay} />;
  }
  return error ? (
    <ErrorState message={t(`errors.${error.code}`)} onRetry={refetch} />
  ) : (
    <SkeletonList />
  );
}

export function ReplayScreen({ route }: ScreenProps<'Replay'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordGate operationId={route.params.operationId} title={t('replay.title')}>
      {(operation) => (
        <ReplayFrame operationTitle={operation.title}>
          <ReplayLoader key={operation.id} operation={operation} />
        </ReplayFrame>
      )}
    </RecordGate>
  );
}
