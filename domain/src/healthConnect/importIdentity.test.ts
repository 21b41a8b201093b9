import { expect, it } from 'vitest';
import { idSchema } from '../validation/schemas.ts';
import { deriveImportId } from './importIdentity.ts';

const session = {
  type: 'exercise',
  id: 'a1',
  dataOrigin: 'com.example.watch',
  clientRecordId: null,
  startMs: Date.parse('2027-05-03T21:30:00Z'),
  zoneOffsetSeconds: null,
};

function deriveId(overrides = {}, timeZone = 'Europe/Berlin') {
  return deriveImportId({ ...session, ...overrides }, timeZone);
}

it('ignores the record id and the time zone, which differ between phones', () => {
  expect(deriveId({ id: 'b2' }, 'Asia/Tokyo')).toBe(deriveId());
});

it.each([
  { type: 'nutrition' },
  { dataOrigin: 'com.example.bike' },
  { startMs: session.startMs + 1 },
  { clientRecordId: 'c1' },
])('derives another id for %o', overrides => {
  expect(deriveId(overrides)).not.toBe(deriveId());
});

it('prefers the client record id to the start time', () => {
  expect(deriveId({ clientRecordId: 'c1', startMs: 0 })).toBe(
    deriveId({ clientRecordId: 'c1' }),
  );
});

it('derives a valid id from any client record id', () => {
  const id = deriveId({ clientRecordId: 'löp 🏃/\uD800'.repeat(100) });

  expect(idSchema.safeParse(id).success).toBe(true);
});

it('dates a weight measured in Lisbon by its own offset after a flight to Tokyo', () => {
  expect(
    deriveId({ type: 'weight', zoneOffsetSeconds: 3600 }, 'Asia/Tokyo'),
  ).toBe('2027-05-03');
});

it('dates a weight without an offset by the profile’s time zone', () => {
  expect(deriveId({ type: 'weight' }, 'Asia/Tokyo')).toBe('2027-05-04');
});
