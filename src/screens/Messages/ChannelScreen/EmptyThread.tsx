import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel } from '@domain/messages';
import { EmptyState } from '@/components/molecules/EmptyState';

import { HistoryLoader } from './HistoryLoader';

type Props = { channel: Channel };

export function EmptyThread({ channel }: Props): ReactElement {
  const { t } = useTranslation();
  const emptyState = (
    <EmptyState hint={t('messages.emptyHint')} icon={MessageSquare} title={t('messages.empty')} />
  );
  // An old closed channel is fetched on its own, without the messages that a sync would bring.
  return channel.closed_at === null ? (
    emptyState
  ) : (
    <HistoryLoader channelId={channel.id} emptyState={emptyState} />
  );
}
