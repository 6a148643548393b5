import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { VirtualList } from '@/components/molecules/VirtualList';
import { useConnection } from '@/hooks/session/useConnection';

import type { AttentionItem } from './attentionItem';
import { useAttentionItems } from './useAttentionItems';

function getItemKey({ id, kind }: AttentionItem): string {
  return `${kind}:${id}`;
}

function renderCard({ item }: { item: AttentionItem }): ReactElement {
  // Keyed, so that a recycled row does not keep another card's state.
  return <Fragment key={getItemKey(item)}>{item.card}</Fragment>;
}

export function AttentionList(): ReactElement {
  const { t } = useTranslation();
  const items = useAttentionItems();
  const { lastSyncAt, status } = useConnection();
  const isOffline = status === 'offline';
  const emptyState = isOffline ? (
    <EmptyState
      hint={t(lastSyncAt === null ? 'attention.unsyncedHint' : 'attention.offlineHint')}
      icon={CloudOff}
      title={t('errors.no_connection')}
      tone="warning"
    />
  ) : (
    <EmptyState
      hint={t('attention.emptyHint')}
      icon={CircleCheck}
      title={t('attention.empty')}
      tone="success"
    />
  );

  return (
    <VirtualList
      data={items}
      keyExtractor={getItemKey}
      ListEmptyComponent={
        lastSyncAt === null && !isOffline ? <SkeletonList rowCount={2} /> : emptyState
      }
      renderItem={renderCard}
    />
  );
}
