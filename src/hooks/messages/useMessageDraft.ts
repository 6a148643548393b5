import { selectDraftText } from '@/store/selectors/messages';
import { messagingActions } from '@/store/slices/messaging';

import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';

/** The text being typed in a channel. It survives leaving the screen and restarting the app. */
export function useMessageDraft(
  channelId: string,
): [text: string, setText: (text: string) => void] {
  const { store } = useRuntime();
  const draftText = useStoreSelector((state) => selectDraftText(state, channelId));
  return [draftText, (text) => store.dispatch(messagingActions.draftChanged({ channelId, text }))];
}
