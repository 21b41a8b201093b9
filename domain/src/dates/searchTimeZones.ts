import { deburr, sortBy } from 'es-toolkit';
import { isTimeZone } from './timeZone.ts';
import { COUNTRIES_BY_TIME_ZONE } from './timeZoneCountries.data.ts';

const MAX_RESULT_COUNT = 30;

export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function getTimeZoneCountry(timeZone: string): string | undefined {
  return COUNTRIES_BY_TIME_ZONE[timeZone];
}

function hasWordPrefix(text: string, prefix: string): boolean {
  return deburr(` ${text}`)
    .toLowerCase()
    .includes(deburr(` ${prefix.trim()}`).toLowerCase());
}

/** Matches a city or a country, cities first. Omits zones that this device's database lacks. */
export function searchTimeZones(query: string): string[] {
  const matches = Object.entries(COUNTRIES_BY_TIME_ZONE)
    .map(([timeZone, country]) => ({
      timeZone,
      country,
      city: getTimeZoneCity(timeZone),
    }))
    .filter(({ city, country }) => hasWordPrefix(`${city} ${country}`, query));
  return sortBy(matches, [
    ({ city }) => (hasWordPrefix(city, query) ? 0 : 1),
    'city',
  ])
    .slice(0, MAX_RESULT_COUNT)
    .map(match => match.timeZone)
    .filter(isTimeZone);
}
