import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { OperationCard } from '@/components/organisms/OperationCard';
import { useMapWorkspace } from '@/hooks/map/useMapWorkspace';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOpenOperations } from '@/hooks/operations/useOperations';
import { useConnection } from '@/hooks/session/useConnection';

/** More would push the units out of view. */
const MAX_CARD_COUNT = 3;

export function OpenOperations(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const operations = useOpenOperations();
  const { lastSyncAt } = useConnection();
  const { selectedOperation, selection } = useMapWorkspace();

  return (
    <>
      {operations.length === 0 && (
        <Card>
          <AppText color="mutedText">
            {t(lastSyncAt === null ? 'common.loading' : 'map.noOpenOperations')}
          </AppText>
        </Card>
      )}
      {operations.slice(0, MAX_CARD_COUNT).map((operation) => (
        <OperationCard
          key={operation.id}
          onPress={() => {
            selection.clearSelection();
            navigation.navigate('Operation', { operationId: operation.id });
          }}
          operation={operation}
          selected={operation.id === selectedOperation?.id}
        />
      ))}
      {operations.length > MAX_CARD_COUNT && (
        <Button
          label={t('desk.moreOperations', { operationCount: operations.length - MAX_CARD_COUNT })}
          onPress={() => navigation.navigate('Operations')}
          variant="secondary"
        />
      )}
    </>
  );
}
