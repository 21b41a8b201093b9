import { expect, it } from 'vitest';
import { TEST_INSTANT } from '../../test/builders.ts';
import { CONSENT_VERSION, isConsentCurrent } from './consent.ts';

it.each([
  ['rejects an earlier version', CONSENT_VERSION - 1, false],
  ['accepts the current version', CONSENT_VERSION, true],
  ['accepts a later version', CONSENT_VERSION + 1, true],
])('%s', (_title, version, expected) => {
  expect(isConsentCurrent({ version, at: TEST_INSTANT })).toBe(expected);
});
