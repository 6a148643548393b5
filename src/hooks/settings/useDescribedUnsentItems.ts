import { useTranslation } from 'react-i18next';

import type { WriteKind, WritePayload } from '@/data/writes';
import { useUnsentItems } from '@/hooks/outbox/useUnsentItems';
import type { OutboxItem } from '@/store/slices/outbox';

import { describeWrite } from './describeWrite';

export interface DescribedUnsentItem extends OutboxItem {
  description: string;
}

export function useDescribedUnsentItems(): DescribedUnsentItem[] {
  const { t } = useTranslation();
  return useUnsentItems().map((item) => ({
    ...item,
    description: describeWrite(t, item.kind, item.payload as WritePayload<WriteKind>),
  }));
}
