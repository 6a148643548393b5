import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BackupRequest } from '@domain/backupRequests';
import type { Task } from '@domain/tasks';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { InfoLine } from '@/components/atoms/InfoLine';
import { useNearestBackup } from '@/hooks/backup/useNearestBackup';
import { useSuggestionSummary } from '@/hooks/dispatch/useSuggestionSummary';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';

import { AssignNearestButton } from './AssignNearestButton';

type Props = { request: BackupRequest; task: Task };

/** For dispatchers only. Without a suggestion, as when offline, only the picker is offered. */
export function AssignActions({ request, task }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const suggestion = useNearestBackup(request, task);
  const member = useRow('members', suggestion?.member_id);
  const summary = useSuggestionSummary(suggestion);
  const openPicker = (): void => navigation.navigate('AssignBackup', { requestId: request.id });
  if (suggestion === undefined) {
    return <Button label={t('backup.assign')} onPress={openPicker} />;
  }

  const name = [member?.full_name, suggestion.busy && t('recipients.busy')]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <InfoLine icon={Navigation} size="small" text={[name, summary].filter(Boolean).join('\n')} />
      <View style={styles.row}>
        <AssignNearestButton
          key={suggestion.member_id}
          request={request}
          suggestion={suggestion}
          task={task}
        />
        <Button label={t('backup.choose')} onPress={openPicker} variant="secondary" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
