import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useHasReportDraft } from '@/hooks/reports/useReportDraft';
import { useRefusedReports, type RefusedReport } from '@/hooks/reports/useUnsentReports';

/** The member's draft and refused reports, which nobody else can see. */
export function UnfinishedReports(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasDraft = useHasReportDraft();
  const refusedReports = useRefusedReports();
  const editRefusedReport = useCommand('editRefusedReport');

  async function editReport({ input, itemId }: RefusedReport): Promise<void> {
    if (await editRefusedReport(itemId, input)) {
      navigation.navigate('NewReport');
    }
  }

  function describeRefusal({ errorCode, photoNumber }: RefusedReport): string {
    const reason = t(`errors.${errorCode}`);
    return photoNumber === null
      ? reason
      : t('reports.refused.photoReason', { number: photoNumber, reason });
  }

  return (
    <>
      {hasDraft && (
        <Card onPress={() => navigation.navigate('NewReport')} style={styles.card} tone="warning">
          <ListRow
            chevron
            leading={<IconTile icon={FilePen} tone="warning" />}
            subtitle={t('reports.draft.hint')}
            title={t('reports.draft.resume')}
          />
        </Card>
      )}
      {refusedReports.map((report) => (
        <Card key={report.itemId} style={styles.card} tone="danger">
          <ListRow
            subtitle={describeRefusal(report)}
            title={t('reports.refused.title')}
            titleColor="danger"
          />
          <AppText numberOfLines={3}>{report.input.body}</AppText>
          {hasDraft ? (
            <AppText color="mutedText" variant="caption">
              {t('reports.refused.draftFirst')}
            </AppText>
          ) : (
            <Button label={t('reports.refused.edit')} onPress={() => void editReport(report)} />
          )}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});
