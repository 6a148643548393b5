import { useTranslation } from 'react-i18next';

import type { RollCall } from '@domain/rollCalls';
import { SECOND_MS } from '@domain/time';

import { useRow } from '../rows/useRows';
import { useFormatters } from '../text/useFormatters';
import { useNow } from '../time/useNow';

/** "Deniz Aksoy · 40 s ago" */
export function useRollCallByline({ started_at, started_by }: RollCall): string {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const nowMs = useNow(SECOND_MS);
  const name = useRow('members', started_by)?.full_name ?? t('common.formerMember');
  return `${name} · ${formatAge(nowMs - Date.parse(started_at))}`;
}
