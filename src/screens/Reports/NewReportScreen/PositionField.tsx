import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { useDraftPosition, useReportDraft } from '@/hooks/reports/useReportDraft';

import { PositionCard } from '../PositionCard';

export function PositionField(): ReactElement {
  const { t } = useTranslation();
  const { operation, updateDraft } = useReportDraft();
  const position = useDraftPosition(operation);
  return (
    <PositionCard isAuthor onMovePin={(pin) => updateDraft({ pin })} position={position}>
      {position.position_source === 'pin' && (
        <Button
          label={t('reports.position.removePin')}
          onPress={() => void updateDraft({ pin: null })}
          variant="ghost"
        />
      )}
    </PositionCard>
  );
}
