import { HttpStatus } from '@nestjs/common';
import { instantSchema, purchaseStateSchema } from '@sorrel/domain';
import { z } from 'zod';
import type { Config } from '../config/config.ts';
import type { PlayClient, PlayPurchase } from './playClient.ts';
import { GOOGLE_TIMEOUT_MS, ServiceAccount } from './serviceAccount.ts';

const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
const UNKNOWN_TOKEN_STATUSES = [
  HttpStatus.BAD_REQUEST,
  HttpStatus.NOT_FOUND,
  HttpStatus.GONE,
];

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: instantSchema.optional(),
  autoRenewingPlan: z
    .object({ autoRenewEnabled: z.boolean().optional() })
    .optional(),
  offerDetails: z.object({ basePlanId: z.string() }).optional(),
});

/** The fields of Google's `SubscriptionPurchaseV2` that the server reads. */
const subscriptionPurchaseSchema = z.object({
  subscriptionState: z
    .string()
    .transform(state => state.replace('SUBSCRIPTION_STATE_', '').toLowerCase())
    .pipe(purchaseStateSchema),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.tuple([lineItemSchema], z.unknown()),
});

function parsePurchase(purchaseToken: string, body: unknown): PlayPurchase {
  const purchase = subscriptionPurchaseSchema.parse(body);
  const [lineItem] = purchase.lineItems;
  return {
    purchaseToken,
    state: purchase.subscriptionState,
    productId: lineItem.productId,
    basePlanId: lineItem.offerDetails?.basePlanId ?? null,
    expiresAt: lineItem.expiryTime ?? null,
    isAutoRenewing: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    isAcknowledged:
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    obfuscatedAccountId:
      purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    linkedPurchaseToken: purchase.linkedPurchaseToken ?? null,
  };
}

function assertSuccess(response: Response): void {
  if (!response.ok) {
    throw new Error(`Google Play responded with status ${response.status}`);
  }
}

export function createGooglePlayClient(
  config: Pick<Config, 'ANDROID_PACKAGE' | 'PLAY_SERVICE_ACCOUNT_FILE'>,
  apiUrl = PLAY_API_URL,
): PlayClient {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${config.ANDROID_PACKAGE}/purchases`;
  const serviceAccount = config.PLAY_SERVICE_ACCOUNT_FILE
    ? new ServiceAccount(config.PLAY_SERVICE_ACCOUNT_FILE)
    : null;

  async function sendRequest(method: string, path: string): Promise<Response> {
    if (!serviceAccount) {
      throw new Error('PLAY_SERVICE_ACCOUNT_FILE is not set');
    }
    const accessToken = await serviceAccount.getAccessToken();
    return fetch(`${purchasesUrl}/${path}`, {
      method,
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
    });
  }

  return {
    isConfigured: serviceAccount !== null,

    async findPurchase(purchaseToken) {
      const response = await sendRequest(
        'GET',
        `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      );
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
        return null;
      }
      assertSuccess(response);
      return parsePurchase(purchaseToken, await response.json());
    },

    async acknowledgePurchase({ productId, purchaseToken }) {
      const response = await sendRequest(
        'POST',
        `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`,
      );
      assertSuccess(response);
    },
  };
}
