import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@domain/operations';
import { EmptyState } from '@/components/molecules/EmptyState';
import { AppScreen } from '@/components/templates/AppScreen';
import { RowLoader } from '@/components/templates/RowLoader';
import { useHasRole } from '@/hooks/session/useCurrentMember';

type Props = {
  children: (operation: Operation) => ReactElement;
  operationId: string;
  title: string;
};

/** Renders `children` for a dispatcher once the operation has loaded. */
export function RecordGate({ children, operationId, title }: Props): ReactElement {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');
  return isDispatcher ? (
    <RowLoader collection="operations" id={operationId} title={title}>
      {children}
    </RowLoader>
  ) : (
    <AppScreen scrollable={false} title={title}>
      <EmptyState
        hint={t('record.dispatchersOnlyHint')}
        icon={Lock}
        title={t('record.dispatchersOnly')}
      />
    </AppScreen>
  );
}
