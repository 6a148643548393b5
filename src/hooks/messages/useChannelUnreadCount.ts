import { shallowEqual } from 'react-redux';

import {
  selectTotalUnreadCount,
  selectUnreadCounts,
  type UnreadCount,
} from '@/store/selectors/unreadCounts';

import { useStoreSelector } from '../runtime/useStoreSelector';

export function useChannelUnreadCount(channelId: string): UnreadCount {
  return useStoreSelector(
    (state) => selectUnreadCounts(state).get(channelId) ?? { count: 0, isLowerBound: false },
    shallowEqual,
  );
}

export function useTotalUnreadCount(): UnreadCount {
  return useStoreSelector(selectTotalUnreadCount, shallowEqual);
}
