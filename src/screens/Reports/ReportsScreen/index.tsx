import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report } from '@domain/reports';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { VirtualList } from '@/components/molecules/VirtualList';
import { FirstSyncState } from '@/components/organisms/FirstSyncState';
import { HistoryFooter } from '@/components/organisms/HistoryFooter';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useHasReportDraft } from '@/hooks/reports/useReportDraft';
import { useReports } from '@/hooks/reports/useReports';
import { useRefusedReports } from '@/hooks/reports/useUnsentReports';
import { useRowHistory } from '@/hooks/rows/useRowHistory';
import { useConnection } from '@/hooks/session/useConnection';

import { ReportCard } from './ReportCard';
import { UnfinishedReports } from './UnfinishedReports';

/** Reports can be long, so a page of the default size could time out on a weak link. */
const HISTORY_QUERY = { limit: '50' };

function renderReport({ item }: { item: Report }): ReactElement {
  return <ReportCard report={item} />;
}

function EmptyList(): null | ReactElement {
  const { t } = useTranslation();
  const { lastSyncAt } = useConnection();
  const hasDraft = useHasReportDraft();
  const hasRefusedReports = useRefusedReports().length > 0;
  if (lastSyncAt === null) {
    return <FirstSyncState />;
  }
  return hasDraft || hasRefusedReports ? null : (
    <EmptyState hint={t('reports.emptyHint')} icon={FileText} title={t('reports.empty')} />
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reports = useReports();
  const history = useRowHistory('reports', HISTORY_QUERY, reports.length > 0);

  return (
    <AppScreen
      headerActions={
        <Button
          icon={Plus}
          label={t('reports.new')}
          onPress={() => navigation.navigate('NewReport')}
        />
      }
      scrollable={false}
      title={t('tabs.reports')}
    >
      <VirtualList
        data={reports}
        ListEmptyComponent={EmptyList}
        ListFooterComponent={reports.length > 0 ? <HistoryFooter history={history} /> : null}
        ListFooterComponentStyle={styles.footer}
        ListHeaderComponent={UnfinishedReports}
        renderItem={renderReport}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
