import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { FirstSyncState } from '@/components/organisms/FirstSyncState';
import { AppScreen } from '@/components/templates/AppScreen';
import { useConnection } from '@/hooks/session/useConnection';
import { useHasRole } from '@/hooks/session/useCurrentMember';

type Props = { children: ReactElement; title: string };

/** Renders `children` for a dispatcher whose first sync has finished, and the reason otherwise. */
export function DispatcherGate({ children, title }: Props): ReactElement {
  const { t } = useTranslation();
  const isDispatcher = useHasRole('dispatcher');
  const { lastSyncAt } = useConnection();

  if (lastSyncAt === null) {
    return (
      <AppScreen title={title}>
        <FirstSyncState />
      </AppScreen>
    );
  }
  if (!isDispatcher) {
    return (
      <AppScreen title={title}>
        <EmptyState
          hint={t('dispatch.forbiddenHint')}
          icon={Lock}
          title={t('dispatch.forbidden')}
        />
      </AppScreen>
    );
  }
  return children;
}
