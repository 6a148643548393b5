import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isFinalRefusal } from '@domain/errors';
import { SECOND_MS } from '@domain/time';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { FieldError } from '@/components/atoms/FieldError';
import { InfoLine } from '@/components/atoms/InfoLine';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { useCommand } from '@/hooks/outbox/useCommand';
import type { DescribedUnsentItem } from '@/hooks/settings/useDescribedUnsentItems';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { disabled: boolean; item: DescribedUnsentItem; onDiscard: () => void };

const TONE_BY_STATE = { refused: 'danger', unconfirmed: 'warning', waiting: undefined } as const;

export function UnsentItemCard({ disabled, item, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useNow(SECOND_MS);
  const retryItem = useCommand('retryUnsentItem');
  const state = item.state === 'refused' || item.state === 'unconfirmed' ? item.state : 'waiting';
  const canRetry = item.error_code === null || !isFinalRefusal(item.error_code);
  const reason = item.error_code === null ? undefined : t(`errors.${item.error_code}`);

  return (
    <Card aria-label={item.description} tone={TONE_BY_STATE[state]}>
      <ListRow
        subtitle={formatAge(nowMs - Date.parse(item.queued_at))}
        title={item.description}
        trailing={<Pill label={t(`unsentItems.states.${state}`)} tone={TONE_BY_STATE[state]} />}
      />
      {item.summary !== '' && <AppText selectable>{item.summary}</AppText>}
      {state === 'waiting' && reason !== undefined && (
        <InfoLine
          color="mutedText"
          icon={RefreshCw}
          size="small"
          text={t('unsentItems.lastAttempt', { reason })}
        />
      )}
      {state === 'refused' && <FieldError message={reason} />}
      {state === 'unconfirmed' && (
        <InfoLine color="warning" icon={Clock} text={t('unsentItems.stillSend')} />
      )}
      {state !== 'waiting' && (
        <View style={styles.actions}>
          <Button
            disabled={disabled}
            label={t('unsentItems.discard')}
            onPress={onDiscard}
            style={styles.action}
            variant="secondary"
          />
          {canRetry && (
            <Button
              disabled={disabled}
              label={t(state === 'refused' ? 'common.retry' : 'unsentItems.send')}
              onPress={() => void retryItem(item.id)}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.md },
});
