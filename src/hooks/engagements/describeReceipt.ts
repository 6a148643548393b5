import type { TFunction } from 'i18next';

import type { Engagement } from '@domain/engagements';

export function describeReceipt(
  t: TFunction,
  engagement: Engagement,
  state: 'delivered' | 'seen',
): string {
  const device = engagement[`${state}_device`] ?? 'unknown';
  return t(`paging.progress.${state}.${device}`);
}
