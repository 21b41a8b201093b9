import { z } from 'zod';
import { instantSchema } from '../validation/schemas.ts';

/** The subscription and its base plans, as they are named in the Play Console. */
export const PREMIUM_PRODUCT_ID = 'sorrel_premium';
export const BASE_PLAN_IDS = ['yearly', 'monthly'] as const;

/** Google Play's `subscriptionState`, in lower case and without its prefix. */
export const purchaseStateSchema = z.enum([
  'pending',
  'active',
  'paused',
  'in_grace_period',
  'on_hold',
  'canceled',
  'expired',
  'pending_purchase_canceled',
]);

export const purchaseRequestSchema = z.object({
  purchaseToken: z
    .string()
    .max(2000)
    .regex(/^[\w-][\w.-]*$/),
});

export const subscriptionSchema = z.object({
  premium: z.boolean(),
  /** The purchase that grants Premium, or else the most relevant one. */
  purchase: z
    .object({
      state: purchaseStateSchema,
      basePlanId: z.string().nullable(),
      expiresAt: instantSchema.nullable(),
      isAutoRenewing: z.boolean(),
    })
    .nullable(),
  /** Passed to Google Play with a purchase, to bind it to this account. */
  obfuscatedAccountId: z.string(),
  managementUrl: z.url(),
});

export type BasePlanId = (typeof BASE_PLAN_IDS)[number];
export type PurchaseState = z.infer<typeof purchaseStateSchema>;
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
