import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BackupRequest } from '@domain/backupRequests';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useHasRole } from '@/hooks/session/useCurrentMember';

type Props = { request: BackupRequest };

export function RequestActions({ request }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDispatcher = useHasRole('dispatcher');
  const cancelBackupRequest = useCommand('cancelBackupRequest');
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSaving, startSaving] = useTransition();

  const confirmCancellation = (): void => {
    startSaving(async () => {
      await cancelBackupRequest(request);
      setIsConfirming(false);
    });
  };

  return (
    <View style={styles.row}>
      {isDispatcher && (
        <Button
          label={t('backup.assign')}
          onPress={() => navigation.navigate('AssignBackup', { requestId: request.id })}
          style={styles.button}
          variant="secondary"
        />
      )}
      <Button
        label={t('backup.cancel.action')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
        variant="secondary"
      />
      <ConfirmSheet
        cancelLabel={t('backup.cancel.dismiss')}
        confirmLabel={t('backup.cancel.action')}
        loading={isSaving}
        message={t('backup.cancel.message')}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmCancellation}
        title={t('backup.cancel.title')}
        visible={isConfirming}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
