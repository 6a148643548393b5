import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { selectChannelMessages, selectUnsentMessages } from '@/store/selectors/messages';

import { useStoreSelector } from '../runtime/useStoreSelector';
import { buildThreadRows, type ThreadRow } from './threadRows';

export function useThreadRows(channelId: string): ThreadRow[] {
  const storedMessages = useStoreSelector(
    (state) => selectChannelMessages(state, channelId),
    shallowEqual,
  );
  const unsentMessages = useStoreSelector(selectUnsentMessages, shallowEqual);
  return useMemo(
    () =>
      buildThreadRows(
        storedMessages,
        unsentMessages.filter(({ channel_id }) => channel_id === channelId),
      ),
    [channelId, storedMessages, unsentMessages],
  );
}
