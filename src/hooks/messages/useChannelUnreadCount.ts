import { shallowEqual } from 'react-redux';

import {
  selectTotalUnreadCount,
  selectUnreadCounts,
  type UnreadCount,
} from '@/store/selectors/unreadCounts';

import { useAppSelector } from '../runtime/useAppSelector';

export function useChannelUnreadCount(channelId: string): UnreadCount {
  return useAppSelector(
    (state) => selectUnreadCounts(state).get(channelId) ?? { count: 0, isLowerBound: false },
    shallowEqual,
  );
}

export function useTotalUnreadCount(): UnreadCount {
  return useAppSelector(selectTotalUnreadCount, shallowEqual);
}
