import { z } from 'zod';
import { instantSchema } from '../validation/schemas.ts';

/** Increment when the consent text or the privacy notice changes in substance. Every user is then asked again. */
export const CONSENT_VERSION = 1;

export const consentSchema = z.object({
  version: z.int().min(1),
  at: instantSchema,
});

export type Consent = z.infer<typeof consentSchema>;

export function createConsent(nowMs: number): Consent {
  return { version: CONSENT_VERSION, at: new Date(nowMs).toISOString() };
}

/** A higher version was accepted in a newer release on another phone. */
export function isConsentCurrent(consent: Consent | null): boolean {
  return consent !== null && consent.version >= CONSENT_VERSION;
}
