import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { VirtualList } from '@/components/molecules/VirtualList';
import { AppScreen } from '@/components/templates/AppScreen';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useUnsentFixCount } from '@/hooks/outbox/useUnsentItems';
import { useDescribedUnsentItems } from '@/hooks/settings/useDescribedUnsentItems';

import { QueuedFixesCard } from './QueuedFixesCard';
import { UnsentItemCard } from './UnsentItemCard';

export function UnsentItemsScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useDescribedUnsentItems();
  const fixCount = useUnsentFixCount();
  const discardItem = useCommand('discardUnsentItem');
  const isDoubleTapWindow = useIsDoubleTapWindow(items.map(({ state }) => state).join());
  const [idToDiscard, setIdToDiscard] = useState<null | string>(null);
  const itemToDiscard = items.find(({ id }) => id === idToDiscard);

  return (
    <AppScreen scrollable={false} title={t('unsentItems.title')}>
      {fixCount > 0 && <QueuedFixesCard fixCount={fixCount} />}
      {fixCount === 0 && items.length === 0 ? (
        <EmptyState
          hint={t('unsentItems.emptyHint')}
          icon={CircleCheck}
          title={t('unsentItems.empty')}
          tone="success"
        />
      ) : (
        <VirtualList
          data={items}
          renderItem={({ item }) => (
            <UnsentItemCard
              disabled={isDoubleTapWindow}
              item={item}
              onDiscard={() => setIdToDiscard(item.id)}
            />
          )}
        />
      )}
      {itemToDiscard && (
        <ConfirmSheet
          confirmLabel={t('unsentItems.discard')}
          message={t('unsentItems.discardMessage')}
          onClose={() => setIdToDiscard(null)}
          onConfirm={() => void discardItem(itemToDiscard.id)}
          title={t('unsentItems.discardTitle')}
          visible
        >
          <ListRow subtitle={itemToDiscard.summary} title={itemToDiscard.description} />
        </ConfirmSheet>
      )}
    </AppScreen>
  );
}
