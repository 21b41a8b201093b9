import { Injectable } from '@nestjs/common';
import type { Subscription } from '@sorrel/domain';
import { Database } from '../database/database.ts';
import type { PlayPurchase } from './playClient.ts';
import { ENTITLING_STATES } from './purchaseRules.ts';

export type PurchaseKey = { purchaseToken: string; userId: string };

type StoredPurchase = PlayPurchase & {
  userId: string;
  replacedPurchaseToken: string | null;
  nextCheckAt: Date | null;
};

const IS_NOT_REPLACED = `NOT EXISTS (
  SELECT 1 FROM play_purchases AS newer
  WHERE newer.replaced_purchase_token = play_purchases.purchase_token)`;

@Injectable()
export class BillingRepository {
  constructor(private readonly database: Database) {}

  /** Returns false, and changes nothing, when the token is bound to another user. */
  async upsertPurchase(purchase: StoredPurchase, now: Date): Promise<boolean> {
    const rows = await this.database.query(
      `INSERT INTO play_purchases (purchase_token, user_id, state, product_id, base_plan_id, expires_at,
                                   is_auto_renewing, replaced_purchase_token, next_check_at, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (purchase_token) DO UPDATE
         SET state = $3, base_plan_id = $5, expires_at = $6, is_auto_renewing = $7,
             replaced_purchase_token = $8, next_check_at = $9
         WHERE play_purchases.user_id = $2
       RETURNING 1`,
      [
        purchase.purchaseToken,
        purchase.userId,
        purchase.state,
        purchase.productId,
        purchase.basePlanId,
        purchase.expiresAt,
        purchase.isAutoRenewing,
        purchase.replacedPurchaseToken,
        purchase.nextCheckAt,
        now,
      ],
    );
    return rows.length > 0;
  }

  async findOwnerId(purchaseToken: string): Promise<string | undefined> {
    const row = await this.database.queryOptional<{ userId: string }>(
      'SELECT user_id FROM play_purchases WHERE purchase_token = $1',
      [purchaseToken],
    );
    return row?.userId;
  }

  /** Prefers a purchase that grants Premium, then one whose state is not final, then the newest. */
  async findCurrentPurchase(
    userId: string,
    now: Date,
  ): Promise<Subscription['purchase']> {
    const row = await this.database.queryOptional<Subscription['purchase']>(
      `SELECT state, base_plan_id, expires_at, is_auto_renewing
       FROM play_purchases
       WHERE user_id = $1 AND ${IS_NOT_REPLACED}
       ORDER BY (state = ANY($2) AND expires_at > $3) DESC, next_check_at IS NULL, created_at DESC
       LIMIT 1`,
      [userId, ENTITLING_STATES, now],
    );
    return row ?? null;
  }

  /** The only statement that writes `premium_until`. */
  async updateEntitlement(userId: string): Promise<void> {
    await this.database.query(
      `UPDATE users SET premium_until = (
         SELECT max(expires_at) FROM play_purchases
         WHERE user_id = $1 AND state = ANY($2) AND ${IS_NOT_REPLACED})
       WHERE id = $1`,
      [userId, ENTITLING_STATES],
    );
  }

  /** Postpones the returned purchases to `retryAt`, so that a failed check is repeated then. */
  claimDuePurchases(
    now: Date,
    retryAt: Date,
    limit: number,
  ): Promise<PurchaseKey[]> {
    return this.database.query(
      `UPDATE play_purchases SET next_check_at = $2
       WHERE purchase_token IN (
         SELECT purchase_token FROM play_purchases
         WHERE next_check_at <= $1 ORDER BY next_check_at LIMIT $3)
       RETURNING purchase_token, user_id`,
      [now, retryAt, limit],
    );
  }

  /** Has no effect while the paid period is running. */
  async expireLapsedPurchase(purchaseToken: string, now: Date): Promise<void> {
    await this.database.query(
      `UPDATE play_purchases SET state = 'expired', is_auto_renewing = false, next_check_at = NULL
       WHERE purchase_token = $1 AND (expires_at IS NULL OR expires_at <= $2)`,
      [purchaseToken, now],
    );
  }
}
