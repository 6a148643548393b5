import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

import type { Timestamp } from '@domain/fields';
import { createFormatters, type Formatters } from '@translations/formatters';
import { createI18n } from '@translations/index';

import type { ExportHeader } from './types';

/** In the export's language and the organization's time zone. */
export interface Localization extends Formatters {
  getMemberName: (memberId: string) => string;
  t: TFunction;
  toLocalTime: (timestamp: Timestamp) => DateTime;
}

export function createLocalization({ locale, members, timeZone }: ExportHeader): Localization {
  const { t } = createI18n(locale);
  const nameById = new Map(members.map(({ full_name, id }) => [id, full_name]));
  return {
    ...createFormatters(t, locale, timeZone),
    getMemberName: (memberId) => nameById.get(memberId) ?? t('common.formerMember'),
    t,
    toLocalTime: (timestamp) => DateTime.fromISO(timestamp, { locale, zone: timeZone }),
  };
}
