import type { ReactElement } from 'react';

import { CountBadge } from '@/components/atoms/CountBadge';
import { useUnreadAlerts } from '@/hooks/alerts/useAlerts';
import { useTotalUnreadCount } from '@/hooks/messages/useChannelUnreadCount';

export function MessagesBadge(): ReactElement {
  const unreadMessages = useTotalUnreadCount();
  const alertCount = useUnreadAlerts().length;
  return <CountBadge {...unreadMessages} count={unreadMessages.count + alertCount} tone="accent" />;
}
