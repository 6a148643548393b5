import type { TFunction } from 'i18next';
import { Duration } from 'luxon';

import type { EtaFields } from '@domain/eta';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time';

export type Eta = Pick<EtaFields, 'eta_approx' | 'eta_seconds'>;

/** Rounds down. A negative `durationMs`, which clock skew can cause, counts as zero. */
export function formatDuration(t: TFunction, durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return t('formats.seconds', { seconds: Math.max(0, Math.floor(durationMs / SECOND_MS)) });
  }
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) {
    return hours > 0 ? t('formats.daysAndHours', { days, hours }) : t('formats.days', { days });
  }
  if (hours > 0) {
    return minutes > 0
      ? t('formats.hoursAndMinutes', { hours, minutes })
      : t('formats.hours', { hours });
  }
  return t('formats.minutes', { minutes });
}

/** Minutes and seconds during the first hour, and `formatDuration` after it. */
export function formatElapsedTime(t: TFunction, elapsedMs: number): string {
  return elapsedMs < HOUR_MS
    ? Duration.fromMillis(Math.max(0, elapsedMs)).toFormat('m:ss')
    : formatDuration(t, elapsedMs);
}

export function formatAge(t: TFunction, ageMs: number): string {
  return ageMs < SECOND_MS
    ? t('formats.justNow')
    : t('formats.age', { duration: formatDuration(t, ageMs) });
}

/** Rounds to whole minutes, and to at least one: "0 min" would read as arrived. */
export function formatEta(t: TFunction, { eta_approx, eta_seconds }: Eta): null | string {
  if (eta_seconds === null) {
    return null;
  }
  const minutes = Math.max(1, Math.round(eta_seconds / 60));
  const duration = formatDuration(t, minutes * MINUTE_MS);
  return eta_approx ? t('formats.approximate', { duration }) : duration;
}
