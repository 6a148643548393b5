import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { selectChannelMessages, selectUnsentMessages } from '@/store/selectors/messages';

import { useAppSelector } from '../runtime/useAppSelector';
import { buildThreadRows, type ThreadRow } from './threadRows';

export function useThreadRows(channelId: string): ThreadRow[] {
  const storedMessages = useAppSelector(
    (state) => selectChannelMessages(state, channelId),
    shallowEqual,
  );
  const unsentMessages = useAppSelector(selectUnsentMessages, shallowEqual);
  return useMemo(
    () =>
      buildThreadRows(
        storedMessages,
        unsentMessages.filter(({ channel_id }) => channel_id === channelId),
      ),
    [channelId, storedMessages, unsentMessages],
  );
}
