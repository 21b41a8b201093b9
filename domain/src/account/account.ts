import { z } from 'zod';
import { remainingQuotasSchema } from '../quotas/quota.ts';
import { instantSchema } from '../validation/schemas.ts';

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  createdAt: instantSchema,
  premium: z.boolean(),
  premiumUntil: instantSchema.nullable(),
  remainingQuotas: remainingQuotasSchema,
});

export type Account = z.infer<typeof accountSchema>;
