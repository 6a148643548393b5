import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useReportAuthorName } from '@/hooks/reports/useReports';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { onPress: () => void; reportId: string };

export function ReportRow({ onPress, reportId }: Props): null | ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const report = useRow('reports', reportId);
  const authorName = useReportAuthorName(report);
  return report ? (
    <ListRow
      leading={<IconTile icon={FileText} />}
      onPress={onPress}
      subtitle={`${authorName} · ${formatDateTime(report.created_at)}`}
      title={t('reports.detailTitle')}
    />
  ) : null;
}
