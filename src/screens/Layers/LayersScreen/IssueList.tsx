import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportIssue } from '@domain/layers';
import { AppText } from '@/components/atoms/AppText';
import { SectionTitle } from '@/components/atoms/SectionTitle';

type Props = { issues: ImportIssue[]; title: string; totalCount: number };

/** Groups the rows by cause. */
export function IssueList({ issues, title, totalCount }: Props): null | ReactElement {
  const { t } = useTranslation();
  if (totalCount === 0) {
    return null;
  }
  const causes = [...new Set(issues.map(({ cause }) => cause))];
  const unlistedCount = totalCount - issues.length;
  return (
    <>
      <SectionTitle title={title} />
      {causes.map((cause) => {
        const rows = issues.filter((issue) => issue.cause === cause).map(({ row }) => row);
        return (
          <View key={cause}>
            <AppText>{t(`layers.causes.${cause}`)}</AppText>
            <AppText color="mutedText">
              {t('layers.rows', { count: rows.length, rows: rows.join(', ') })}
            </AppText>
          </View>
        );
      })}
      {unlistedCount > 0 && (
        <AppText color="mutedText">{t('layers.unlisted', { unlistedCount })}</AppText>
      )}
    </>
  );
}
