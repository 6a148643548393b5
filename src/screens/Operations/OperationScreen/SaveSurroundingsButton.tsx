import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTarget } from '@domain/geo';
import { getSurroundingBounds } from '@domain/offlineAreas';
import type { Operation } from '@domain/operations';
import { Button } from '@/components/atoms/Button';
import { SaveAreaSheet } from '@/components/organisms/SaveAreaSheet';
import { useOfflineMaps } from '@/hooks/offlineMaps/useOfflineMaps';

type Props = { operation: Operation };

export function SaveSurroundingsButton({ operation }: Props): null | ReactElement {
  const { t } = useTranslation();
  const offlineMaps = useOfflineMaps();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (offlineMaps === null) {
    return null;
  }

  return (
    <>
      <Button
        icon={Download}
        label={t('offlineMaps.save')}
        onPress={() => setIsSheetOpen(true)}
        variant="secondary"
      />
      {isSheetOpen && (
        <SaveAreaSheet
          bounds={getSurroundingBounds(getTarget(operation))}
          defaultTitle={operation.title}
          offlineMaps={offlineMaps}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
