import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UNSYNCED_SEQ } from '@domain/fields';
import type { Operation } from '@domain/operations';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { Pill } from '@/components/atoms/Pill';
import { ProgressMeter } from '@/components/atoms/ProgressMeter';
import { Banner } from '@/components/molecules/Banner';
import { IncidentIcon } from '@/components/molecules/IncidentIcon';
import { ListRow } from '@/components/molecules/ListRow';
import { AlertTallyLink } from '@/components/organisms/AlertTallyLink';
import { useRollCallByline } from '@/hooks/rollCalls/useRollCallByline';
import type { RollCallSummary } from '@/hooks/rollCalls/useRollCalls';

type Props = { operation: Operation; rollCall: RollCallSummary };

export function RollCallHeader({ operation, rollCall }: Props): ReactElement {
  const { t } = useTranslation();
  const byline = useRollCallByline(rollCall);
  const { alert_id, answers, isOpen, okCount, seq } = rollCall;
  const progress = t('rollCalls.progress', { okCount, totalCount: answers.length });

  return (
    <View style={styles.header}>
      <Card>
        <ListRow
          leading={<IncidentIcon type={operation.type} />}
          subtitle={byline}
          title={operation.title}
          trailing={isOpen ? undefined : <Pill label={t('rollCalls.ended')} />}
        />
        {answers.length > 0 && (
          <>
            <AppText aria-live="polite" variant="title">
              {progress}
            </AppText>
            <ProgressMeter
              label={progress}
              max={answers.length}
              tone={okCount === answers.length ? 'success' : 'warning'}
              value={okCount}
            />
          </>
        )}
        {alert_id !== null && seq !== UNSYNCED_SEQ && (
          <AlertTallyLink alertId={alert_id} subtitle={t('alerts.evacuation.order')} />
        )}
      </Card>
      {seq === UNSYNCED_SEQ && (
        <Banner
          message={t(alert_id === null ? 'rollCalls.unsent' : 'alerts.evacuation.unsent')}
          shape="rounded"
          tone="danger"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
