import { rawTimeZones } from '@vvo/tzdb';

import { matchesSearch } from '@domain/text';

interface TimeZoneOption {
  cities: string;
  /** The IANA name. */
  id: string;
}

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ');
}

/** Searches a bundled list by zone, city and country, as Hermes has no `Intl.supportedValuesOf`. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  return rawTimeZones
    .filter(({ countryName, group, mainCities }) =>
      matchesSearch([countryName, ...group, ...mainCities].join(' '), query),
    )
    .map(({ mainCities, name }) => ({ cities: mainCities.join(', '), id: name }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}
