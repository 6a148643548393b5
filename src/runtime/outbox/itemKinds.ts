import { getWriteDefinition } from '@/data/writes';
import type { OutboxItem } from '@/store/slices/outbox';

export function isSosItem({ kind }: OutboxItem): boolean {
  return getWriteDefinition(kind).priority === 'sos';
}

export function isConsentWithdrawal({ kind, payload }: OutboxItem): boolean {
  return getWriteDefinition(kind).withdrawsConsent?.(payload) ?? false;
}
