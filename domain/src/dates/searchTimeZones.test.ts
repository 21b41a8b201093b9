import { expect, it } from 'vitest';
import { getTimeZoneCity, searchTimeZones } from './searchTimeZones.ts';

it('names a zone by its city', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe(
    'Buenos Aires',
  );
});

it.each([
  ['new york ', 'America/New_York'],
  ['Japan', 'Asia/Tokyo'],
  ['Zürich', 'Europe/Zurich'],
])('finds "%s" as %s', (query, expectedTimeZone) => {
  expect(searchTimeZones(query)).toEqual([expectedTimeZone]);
});

it('ranks a city above a country with the same prefix', () => {
  expect(searchTimeZones('par')).toEqual([
    'America/Paramaribo',
    'Europe/Paris',
    'America/Asuncion',
  ]);
});
