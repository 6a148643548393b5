import type { ReactElement } from 'react';

import { CountBadge } from '@/components/atoms/CountBadge';
import { usePendingMemberCount } from '@/hooks/members/usePendingMemberCount';

export function SettingsBadge(): ReactElement {
  return <CountBadge count={usePendingMemberCount()} tone="accent" />;
}
