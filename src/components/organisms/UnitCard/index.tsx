import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Avatar } from '@/components/atoms/Avatar';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { InfoLine } from '@/components/atoms/InfoLine';
import { Pill } from '@/components/atoms/Pill';
import { TaskStatusPill } from '@/components/molecules/TaskStatusPill';
import { UnitContactLines } from '@/components/organisms/UnitContactLines';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';
import { useTravelSummary } from '@/hooks/units/useTravelSummary';
import { useUnitDetails } from '@/hooks/units/useUnitDetails';

type Props = {
  memberId: string;
  onClose: () => void;
};

export function UnitCard({ memberId, onClose }: Props): null | ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const details = useUnitDetails(memberId);
  const travelSummary = useTravelSummary(details?.unit);
  // Only dispatchers and the assignee have the task's row, and so only they can open it.
  const task = useRow('tasks', details?.unit.task_id);
  if (details === undefined) {
    return null;
  }

  const { color, fullName, lastFix, positionState, teamName, unit } = details;
  return (
    <Card aria-label={fullName}>
      <View style={styles.row}>
        <Avatar name={fullName} ringColor={color} />
        <View style={styles.text}>
          <AppText numberOfLines={2} role="heading" variant="subheading">
            {fullName}
          </AppText>
          <AppText color="mutedText" variant="caption">
            {teamName ?? t('units.noTeam')}
          </AppText>
        </View>
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <InfoLine icon={ClipboardList} text={unit.task_title ?? t('units.noTask')} />
        </View>
        {unit.task_status && <TaskStatusPill status={unit.task_status} />}
      </View>
      {travelSummary !== null && <InfoLine icon={Route} text={travelSummary} />}
      <View style={styles.row}>
        {lastFix && (
          <View style={styles.text}>
            <InfoLine icon={Clock} text={t('units.lastFix', lastFix)} />
          </View>
        )}
        {positionState !== 'live' && (
          <Pill label={t(`units.positionState.${positionState}`)} tone="warning" />
        )}
      </View>
      <UnitContactLines memberId={memberId} />
      {task && (
        <Button
          label={t('units.openTask')}
          onPress={() => navigation.navigate('Task', { taskId: task.id })}
          variant="secondary"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginRight: -SPACING.sm },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
