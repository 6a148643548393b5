import { useTranslation } from 'react-i18next';

import { truncateLabel } from '@domain/text';

import { useRowTable } from '../rows/useRows';
import { useFormatters } from '../text/useFormatters';

/** "Can Demir, Elif Kaya +3", with at most `maxNameCount` names. */
export function useNameListFormatter(): (
  memberIds: readonly string[],
  maxNameCount?: number,
) => string {
  const { t } = useTranslation();
  const { compareNames } = useFormatters();
  const members = useRowTable('members');

  return (memberIds, maxNameCount = memberIds.length) => {
    const names = memberIds
      .map((id) => members[id]?.full_name || t('common.formerMember'))
      .sort(compareNames)
      .slice(0, maxNameCount)
      .map(truncateLabel)
      .join(', ');
    const omittedCount = memberIds.length - maxNameCount;
    return omittedCount > 0 ? `${names} +${omittedCount}` : names;
  };
}
