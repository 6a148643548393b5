import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

import type { Timestamp } from '@domain/fields';
import type { Coordinates } from '@domain/geo';

import { formatAge, formatDuration, formatElapsedTime, formatEta, type Eta } from './durations';
import { formatShortName } from './names';

/** A timestamp, or milliseconds since the Unix epoch. */
type Instant = number | Timestamp;

export interface Formatters {
  compareNames: (a: string, b: string) => number;
  /** "4 s ago" */
  formatAge: (ageMs: number) => string;
  /** "14:02" */
  formatClockTime: (instant: Instant) => string;
  /** "57.70050, 11.97050", with decimal points in every language. */
  formatCoordinates: (coordinates: Coordinates) => string;
  /** "Jan 8, 2027, 14:02" */
  formatDateTime: (instant: Instant) => string;
  /** "Today", "Yesterday" or "Jan 8, 2027" */
  formatDay: (instant: Instant, now: Instant) => string;
  /** "120 m" or "1.8 km" */
  formatDistance: (meters: number) => string;
  /** "1 h 5 min" */
  formatDuration: (durationMs: number) => string;
  /** "0:42" */
  formatElapsedTime: (elapsedMs: number) => string;
  /** "3 min", "approx. 6 min", or null if there is no ETA. */
  formatEta: (eta: Eta) => null | string;
  /** "Elif K." */
  formatShortName: (fullName: string) => string;
}

/** `timeZone` is an IANA name, and defaults to the device's zone. */
export function createFormatters(t: TFunction, locale: string, timeZone?: string): Formatters {
  const collator = new Intl.Collator(locale, { numeric: true });
  const kilometerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  const toDateTime = (instant: Instant): DateTime =>
    DateTime.fromJSDate(new Date(instant), { zone: timeZone }).setLocale(locale);
  const formatClockTime = (instant: Instant): string => toDateTime(instant).toFormat('HH:mm');
  const formatDate = (instant: Instant): string =>
    toDateTime(instant).toLocaleString(DateTime.DATE_MED);

  function formatDay(instant: Instant, now: Instant): string {
    const date = toDateTime(instant);
    const today = toDateTime(now);
    if (date.hasSame(today, 'day')) {
      return t('formats.today');
    }
    return date.hasSame(today.minus({ days: 1 }), 'day')
      ? t('formats.yesterday')
      : formatDate(instant);
  }

  function formatDistance(exactMeters: number): string {
    const meters = Math.round(exactMeters);
    return meters < 1000
      ? t('formats.meters', { meters })
      : t('formats.kilometers', { kilometers: kilometerFormat.format(meters / 1000) });
  }

  return {
    compareNames: (a, b) => collator.compare(a, b),
    formatAge: (ageMs) => formatAge(t, ageMs),
    formatClockTime,
    formatCoordinates: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    formatDateTime: (instant) => `${formatDate(instant)}, ${formatClockTime(instant)}`,
    formatDay,
    formatDistance,
    formatDuration: (durationMs) => formatDuration(t, durationMs),
    formatElapsedTime: (elapsedMs) => formatElapsedTime(t, elapsedMs),
    formatEta: (eta) => formatEta(t, eta),
    formatShortName,
  };
}
