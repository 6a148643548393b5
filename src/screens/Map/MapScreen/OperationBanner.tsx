import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SECOND_MS } from '@domain/time';
import { SPACING } from '@/assets/theme/metrics';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { IncidentIcon } from '@/components/molecules/IncidentIcon';
import { ListRow } from '@/components/molecules/ListRow';
import { PriorityPill } from '@/components/molecules/PriorityPill';
import { useActiveOperation } from '@/hooks/map/useActiveOperation';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useConnection } from '@/hooks/session/useConnection';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

export function OperationBanner(): null | ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const { lastSyncAt, status } = useConnection();
  const { operation, unitCount } = useActiveOperation();
  const isUnsent = useIsUnsent(operation?.id);
  const nowMs = useNow(SECOND_MS);

  if (operation) {
    const duration = formatDuration(nowMs - Date.parse(operation.opened_at));
    const subtitleParts = [
      duration,
      t('units.count', { count: unitCount }),
      isUnsent && t('common.unsent'),
    ];
    return (
      <Card
        onPress={() => navigation.navigate('Operation', { operationId: operation.id })}
        style={styles.card}
        tone={isUnsent ? 'warning' : undefined}
      >
        <ListRow
          leading={<IncidentIcon type={operation.type} />}
          maxTitleLines={1}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
          title={operation.title}
          trailing={<PriorityPill priority={operation.priority} />}
        />
      </Card>
    );
  }

  // The connection banner already says that nothing has been synced.
  if (lastSyncAt === null && status === 'offline') {
    return null;
  }

  return (
    <Card onPress={() => navigation.navigate('Operations')} style={styles.card}>
      <ListRow
        chevron
        leading={<IconTile icon={Siren} tone="neutral" />}
        subtitle={t(lastSyncAt === null ? 'common.loading' : 'map.noOpenOperations')}
        title={t('map.operations')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
