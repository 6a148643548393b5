import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { ExportActions } from '@/components/organisms/ExportActions';
import { OperationTimeline } from '@/components/organisms/OperationTimeline';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { ScreenProps } from '@/types/navigation';

import { RecordGate } from '../RecordGate';
import { UnitTimesSection } from './UnitTimesSection';

export function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { operationId } = route.params;

  return (
    <RecordGate operationId={operationId} title={t('record.title')}>
      {(operation) => (
        <AppScreen scrollable={false} subtitle={operation.title} title={t('record.title')}>
          <OperationTimeline
            header={
              <>
                <Button
                  icon={Play}
                  label={t('replay.open')}
                  onPress={() => navigation.navigate('Replay', { operationId })}
                />
                <UnitTimesSection operationId={operationId} />
                <SectionTitle title={t('exportFiles.title')} />
                <ExportActions operation={operation} />
              </>
            }
            operationId={operationId}
          />
        </AppScreen>
      )}
    </RecordGate>
  );
}
