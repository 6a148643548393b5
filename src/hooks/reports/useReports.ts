import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@domain/reports';
import { useRow, useRows } from '@/hooks/rows/useRows';

/** The newest first. */
export function useReports(): Report[] {
  const reports = useRows('reports');
  return useMemo(
    () => [...reports].sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at)),
    [reports],
  );
}

export function useReportAuthorName(report: Report | undefined): string {
  const { t } = useTranslation();
  return useRow('members', report?.author_id)?.full_name ?? t('common.formerMember');
}
