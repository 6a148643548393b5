import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionName, RowByCollection } from '@domain/sync';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { AppScreen } from '@/components/templates/AppScreen';
import { useRowDetail } from '@/hooks/rows/useRowDetail';

type Props<Name extends CollectionName> = {
  children: (row: RowByCollection[Name]) => ReactElement;
  collection: Name;
  id: string;
  title: string;
};

/** Renders a screen's loading and error states until its row is available. */
export function RowLoader<Name extends CollectionName>({
  children,
  collection,
  id,
  title,
}: Props<Name>): ReactElement {
  const { t } = useTranslation();
  const { error, refetch, row } = useRowDetail(collection, id);
  if (row) {
    return children(row);
  }
  return (
    <AppScreen title={title}>
      {error ? (
        <ErrorState
          message={t(`errors.${error.code}`)}
          onRetry={error.code === 'not_found' ? undefined : refetch}
        />
      ) : (
        <SkeletonList />
      )}
    </AppScreen>
  );
}
