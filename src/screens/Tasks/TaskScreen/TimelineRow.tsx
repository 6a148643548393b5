import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Timestamp } from '@domain/fields';
import { MINUTE_MS } from '@domain/time';
import type { ForegroundColor } from '@/assets/theme/colors';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

import type { TimelineStep } from './timelineSteps';

type Props = { note: null | string; step: TimelineStep };

const ICON_BY_STATE: Record<TimelineStep['state'], { color: ForegroundColor; icon: LucideIcon }> = {
  aborted: { color: 'danger', icon: CircleX },
  pending: { color: 'mutedText', icon: Circle },
  reached: { color: 'success', icon: CircleCheck },
  skipped: { color: 'mutedText', icon: CircleMinus },
};

export function TimelineRow({ note, step: { reachedAt, state, status } }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDay } = useFormatters();
  const nowMs = useNow(MINUTE_MS);

  function formatStepTime(timestamp: Timestamp): string {
    const day = formatDay(timestamp, nowMs);
    const time = formatClockTime(timestamp);
    return day === t('formats.today') ? time : `${day}, ${time}`;
  }

  return (
    <View accessible style={styles.row}>
      <Icon {...ICON_BY_STATE[state]} />
      <View style={styles.texts}>
        <AppText color={reachedAt === null ? 'mutedText' : 'text'}>
          {t(status === 'offered' ? 'taskDetail.timelineOffered' : `labels.taskStatus.${status}`)}
        </AppText>
        {note ? <AppText color="mutedText">{note}</AppText> : null}
      </View>
      <AppText color="mutedText" variant="caption">
        {state === 'skipped' ? t('taskDetail.skipped') : reachedAt && formatStepTime(reachedAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
