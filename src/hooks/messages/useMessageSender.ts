import type { Member } from '@domain/members';

import { useRow } from '../rows/useRows';
import { useCurrentMember } from '../session/useCurrentMember';
import { isUnsentMessage, type ThreadMessage } from './threadRows';

interface MessageSender {
  isOwn: boolean;
  /** Undefined for a former member. */
  sender: Member | undefined;
}

export function useMessageSender(message: ThreadMessage): MessageSender {
  const ownId = useCurrentMember()?.id;
  const senderId = isUnsentMessage(message) ? ownId : message.sender_id;
  return { isOwn: senderId === ownId, sender: useRow('members', senderId) };
}
