import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Operation } from '@domain/operations';
import { HOUR_MS, SECOND_MS } from '@domain/time';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { Pill } from '@/components/atoms/Pill';
import { IncidentIcon } from '@/components/molecules/IncidentIcon';
import { PriorityPill } from '@/components/molecules/PriorityPill';
import { useOperationUnitCount } from '@/hooks/operations/useOperationUnitCount';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { onPress?: () => void; operation: Operation; selected?: boolean };

/** Applies in lists. The operation's own screen shows the whole title. */
const MAX_TITLE_LINES = 2;

export function OperationCard({ onPress, operation, selected }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const nowMs = useNow(operation.status === 'open' ? SECOND_MS : HOUR_MS);
  const unitCount = useOperationUnitCount(operation.id);
  const isUnsent = useIsUnsent(operation.id);
  const subtitle =
    operation.closed_at === null
      ? t('operations.summary', {
          count: unitCount,
          duration: formatDuration(Math.max(0, nowMs - Date.parse(operation.opened_at))),
        })
      : formatDateTime(operation.closed_at);

  return (
    <Card onPress={onPress} selected={selected}>
      <View style={styles.row}>
        <IncidentIcon type={operation.type} />
        <View style={styles.texts}>
          <AppText numberOfLines={onPress ? MAX_TITLE_LINES : undefined} variant="subheading">
            {operation.title}
          </AppText>
          <View style={styles.details}>
            <AppText color="mutedText" variant="caption">
              {subtitle}
            </AppText>
            {operation.status === 'open' ? (
              <PriorityPill priority={operation.priority} />
            ) : (
              <Pill label={t('operations.closed')} />
            )}
          </View>
        </View>
      </View>
      {isUnsent && <InfoLine color="warning" icon={Clock} size="small" text={t('common.unsent')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
