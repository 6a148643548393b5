import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listUnitTimes } from '@domain/unitTimes';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { HistoryFooter } from '@/components/organisms/HistoryFooter';
import { useOperationTasks } from '@/hooks/operations/useOperationRows';
import { useRowHistory } from '@/hooks/rows/useRowHistory';

import { UnitTimesRow } from './UnitTimesRow';

type Props = { operationId: string };

const COLLAPSED_ROW_COUNT = 4;

export function UnitTimesSection({ operationId }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const history = useRowHistory('tasks', { operation_id: operationId });
  const unitTimes = listUnitTimes(useOperationTasks(operationId));
  const visibleTimes = isExpanded ? unitTimes : unitTimes.slice(0, COLLAPSED_ROW_COUNT);
  const scaleMs = Math.max(
    1,
    ...unitTimes.map(
      ({ onSceneMs, travelMs, turnoutMs }) => (turnoutMs ?? 0) + (travelMs ?? 0) + (onSceneMs ?? 0),
    ),
  );

  return (
    <>
      <SectionTitle title={t('record.unitTimes')} />
      {unitTimes.length === 0 && !history.hasMore && (
        <AppText color="mutedText">{t('record.noUnitTimes')}</AppText>
      )}
      {unitTimes.length > 0 && (
        <Card aria-label={t('record.unitTimes')}>
          {visibleTimes.map((times) => (
            <UnitTimesRow key={times.taskId} scaleMs={scaleMs} times={times} />
          ))}
          {unitTimes.length > COLLAPSED_ROW_COUNT && (
            <Button
              label={
                isExpanded
                  ? t('record.showFewer')
                  : t('record.showAll', { rowCount: unitTimes.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
              variant="ghost"
            />
          )}
          <AppText color="mutedText" variant="caption">
            {t('record.unitTimesHint')}
          </AppText>
        </Card>
      )}
      <HistoryFooter history={history} />
    </>
  );
}
