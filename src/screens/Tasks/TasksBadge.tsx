import type { ReactElement } from 'react';

import { CountBadge } from '@/components/atoms/CountBadge';
import { useAttentionItems } from '@/components/organisms/AttentionList/useAttentionItems';

export function TasksBadge(): ReactElement {
  const items = useAttentionItems();
  return <CountBadge count={items.length} />;
}
