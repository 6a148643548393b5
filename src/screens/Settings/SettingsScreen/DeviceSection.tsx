import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOfflineMaps } from '@/hooks/offlineMaps/useOfflineMaps';
import { useReadiness } from '@/hooks/readiness/useReadiness';

import { APPEARANCE_BY_CHECK_STATUS } from '../readinessAppearance';

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, summary } = useReadiness();
  const hasOfflineMaps = useOfflineMaps() !== null;

  return (
    <Card>
      <ListRow
        leading={<IconTile {...APPEARANCE_BY_CHECK_STATUS[status]} />}
        onPress={() => navigation.navigate('Readiness')}
        subtitle={summary}
        title={t('readiness.title')}
      />
      {hasOfflineMaps && (
        <ListRow
          leading={<IconTile icon={Download} />}
          onPress={() => navigation.navigate('OfflineMaps')}
          subtitle={t('offlineMaps.hint')}
          title={t('offlineMaps.title')}
        />
      )}
    </Card>
  );
}
