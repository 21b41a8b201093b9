import { z } from 'zod';
import { instantSchema } from '../validation/schemas.ts';

export const MAX_PASSKEY_COUNT = 10;

export const passkeySchema = z.object({
  id: z.uuid(),
  /** The password manager that holds the passkey, when it is a known one. */
  providerName: z.string().nullable(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});

export const passkeyListSchema = z.array(passkeySchema);

export type Passkey = z.infer<typeof passkeySchema>;
