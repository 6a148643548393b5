import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UnitTimes } from '@domain/unitTimes';
import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { ColorDot } from '@/components/atoms/ColorDot';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  /** The duration that fills the bar. */
  scaleMs: number;
  times: UnitTimes;
};

const PHASES = [
  { name: 'turnout', tone: 'warning' },
  { name: 'travel', tone: 'accentMark' },
  { name: 'onScene', tone: 'success' },
] as const;

export function UnitTimesRow({ scaleMs, times }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { formatElapsedTime } = useFormatters();
  const member = useRow('members', times.memberId);
  const phases = PHASES.map(({ name, tone }) => ({
    color: colors[tone],
    durationMs: times[`${name}Ms`],
    name,
  }));

  return (
    <View accessible style={styles.row}>
      <AppText variant="label">
        {member?.deleted_at === null ? member.full_name : t('common.formerMember')}
        <AppText color="mutedText">{` · ${times.taskTitle}`}</AppText>
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.line }]}>
        {phases.map(({ color, durationMs, name }) => (
          <View
            key={name}
            style={{ backgroundColor: color, width: `${((durationMs ?? 0) / scaleMs) * 100}%` }}
          />
        ))}
      </View>
      <View style={styles.values}>
        {phases.map(({ color, durationMs, name }) => (
          <View key={name}>
            <View style={styles.legend}>
              <ColorDot color={color} size={8} />
              <AppText color="mutedText" variant="caption">
                {t(`record.phases.${name}`)}
              </AppText>
            </View>
            <AppText>{durationMs === null ? '–' : formatElapsedTime(durationMs)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.pill, flexDirection: 'row', height: 10, overflow: 'hidden' },
  legend: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  row: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  values: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
