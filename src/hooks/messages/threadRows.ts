import type { Timestamp } from '@domain/fields';
import type { Message } from '@domain/messages';
import type { UnsentMessage } from '@/store/selectors/messages';

export type ThreadMessage = Message | UnsentMessage;

export interface ThreadRow {
  /** Set to the message's ordinal if the cache lacks the message just before it. */
  gapEndOrdinal: null | number;
  id: string;
  isFirstOfDay: boolean;
  message: ThreadMessage;
}

export function isUnsentMessage(message: ThreadMessage): message is UnsentMessage {
  return 'outboxItem' in message;
}

export function getMessageTime(message: ThreadMessage): Timestamp {
  return isUnsentMessage(message) ? message.client_created_at : message.sent_at;
}

function getLocalDate(message: ThreadMessage): string {
  return new Date(getMessageTime(message)).toDateString();
}

/** Both lists are oldest first. Unsent messages come last, which is where they will arrive. */
export function buildThreadRows(
  storedMessages: readonly Message[],
  unsentMessages: readonly UnsentMessage[],
): ThreadRow[] {
  const messages = [...storedMessages, ...unsentMessages];
  const localDates = messages.map(getLocalDate);
  return messages.map((message, index) => {
    const expectedOrdinal = (storedMessages[index - 1]?.ordinal ?? 0) + 1;
    const followsGap = !isUnsentMessage(message) && message.ordinal > expectedOrdinal;
    return {
      gapEndOrdinal: followsGap ? message.ordinal : null,
      id: message.id,
      isFirstOfDay: localDates[index] !== localDates[index - 1],
      message,
    };
  });
}
