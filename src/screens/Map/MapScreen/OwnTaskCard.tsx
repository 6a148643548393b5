import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTarget } from '@domain/geo';
import type { Task } from '@domain/tasks';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { NavigateButton } from '@/components/organisms/NavigateButton';
import { NextStatusButton } from '@/components/organisms/NextStatusButton';
import { SharingNotice } from '@/components/organisms/SharingNotice';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { OwnTaskSummary } from './OwnTaskSummary';

type Props = {
  task: Task;
};

export function OwnTaskCard({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card aria-label={task.title} style={styles.card}>
      <View style={styles.header}>
        <OwnTaskSummary task={task} />
        <NavigateButton iconOnly target={getTarget(task)} />
      </View>
      <View style={styles.actions}>
        <NextStatusButton style={styles.nextStatus} task={task} />
        <Button
          icon={Users}
          label={t('backup.requestShort')}
          onPress={() => navigation.navigate('RequestBackup', { taskId: task.id })}
          size="large"
          variant="secondary"
        />
      </View>
      <SharingNotice />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { gap: SPACING.sm, padding: SPACING.md },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  nextStatus: { flexGrow: 1 },
});
