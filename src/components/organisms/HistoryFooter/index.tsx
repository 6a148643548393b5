import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import type { useRowHistory } from '@/hooks/rows/useRowHistory';

type Props = { history: ReturnType<typeof useRowHistory> };

/** Loads the next page of a list, or says why the list may be incomplete. */
export function HistoryFooter({
  history: { error, hasMore, isLoading, loadMore },
}: Props): null | ReactElement {
  const { t } = useTranslation();
  if (error && !isLoading) {
    return (
      <Banner
        action={{ label: t('common.retry'), onPress: loadMore }}
        message={t('operations.historyFailed')}
        shape="rounded"
        tone="neutral"
      />
    );
  }
  return hasMore ? (
    <Button
      label={t('operations.loadOlder')}
      loading={isLoading}
      onPress={loadMore}
      variant="ghost"
    />
  ) : null;
}
