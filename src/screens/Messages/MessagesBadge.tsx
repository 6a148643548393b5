import type { ReactElement } from 'react';

import { CountBadge } from '@/components/atoms/CountBadge';
import { useTotalUnreadCount } from '@/hooks/messages/useUnreadCount';

export function MessagesBadge(): ReactElement {
  return <CountBadge {...useTotalUnreadCount()} tone="accent" />;
}
