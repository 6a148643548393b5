import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { FieldError } from '@/components/atoms/FieldError';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useCommand } from '@/hooks/outbox/useCommand';
import type { OutboxItem } from '@/store/slices/outbox';

type Props = { item: OutboxItem };

export function RefusalActions({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const retryItem = useCommand('retryUnsentItem');
  const discardItem = useCommand('discardUnsentItem');
  const [isConfirming, setIsConfirming] = useState(false);
  const reason = t(`errors.${item.error_code ?? 'internal_error'}`);
  return (
    <>
      <FieldError message={t('messages.refused', { reason })} />
      <View style={styles.actions}>
        <Button
          label={t('unsentItems.discard')}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
          variant="secondary"
        />
        <Button
          label={t('common.retry')}
          onPress={() => void retryItem(item.id)}
          style={styles.action}
        />
      </View>
      <ConfirmSheet
        confirmLabel={t('unsentItems.discard')}
        message={t('unsentItems.discardMessage')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void discardItem(item.id)}
        title={t('messages.discardTitle')}
        visible={isConfirming}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.xs },
});
