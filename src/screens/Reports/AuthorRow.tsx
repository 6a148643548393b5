import type { ReactElement } from 'react';

import type { Report } from '@domain/reports';
import { MINUTE_MS } from '@domain/time';
import { Avatar } from '@/components/atoms/Avatar';
import { ListRow } from '@/components/molecules/ListRow';
import { useReportAuthorName } from '@/hooks/reports/useReports';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { report: Report };

export function AuthorRow({ report }: Props): ReactElement {
  const { formatClockTime, formatDay } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  const name = useReportAuthorName(report);
  const team = useRow('teams', useRow('members', report.author_id)?.team_id);
  const time = `${formatDay(report.created_at, nowMs)}, ${formatClockTime(report.created_at)}`;
  return (
    <ListRow
      leading={<Avatar name={name} ringColor={team?.color} />}
      maxTitleLines={2}
      subtitle={team ? `${time} · ${team.name}` : time}
      title={name}
    />
  );
}
