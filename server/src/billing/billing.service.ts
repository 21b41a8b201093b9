import { HttpStatus, Inject, Injectable, Logger } from '@nestjs/common';
import { PREMIUM_PRODUCT_ID, type Subscription } from '@sorrel/domain';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiException } from '../http/apiException.ts';
import { RateLimitsService } from '../rateLimits/rateLimits.service.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { BillingRepository } from './billing.repository.ts';
import {
  EntitlementsService,
  ForeignPurchaseException,
} from './entitlements.service.ts';
import {
  PLAY_CLIENT,
  type PlayClient,
  type PlayPurchase,
} from './playClient.ts';
import { getObfuscatedAccountId } from './purchaseRules.ts';

const VERIFICATION_LIMIT = { name: 'purchase_verifications', maxPerHour: 120 };

@Injectable()
export class BillingService {
  private readonly logger = new Logger(BillingService.name);

  constructor(
    @Inject(PLAY_CLIENT) private readonly playClient: PlayClient,
    @Inject(CONFIG) private readonly config: Config,
    private readonly billingRepository: BillingRepository,
    private readonly entitlementsService: EntitlementsService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly usersRepository: UsersRepository,
    private readonly clock: Clock,
  ) {}

  async getSubscription(userId: string): Promise<Subscription> {
    this.assertConfigured();
    const now = this.clock.getNow();
    const { premium } = await this.usersRepository.getUser(userId, now);
    return {
      premium,
      purchase: await this.billingRepository.findCurrentPurchase(userId, now),
      obfuscatedAccountId: getObfuscatedAccountId(userId),
      managementUrl: `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_PRODUCT_ID}&package=${this.config.ANDROID_PACKAGE}`,
    };
  }

  async verifyPurchase(
    userId: string,
    purchaseToken: string,
  ): Promise<Subscription> {
    this.assertConfigured();
    await this.rateLimitsService.enforceLimit(VERIFICATION_LIMIT, userId);
    const purchase = await this.findPurchase(purchaseToken);
    if (purchase?.productId !== PREMIUM_PRODUCT_ID) {
      throw new ApiException(
        HttpStatus.UNPROCESSABLE_ENTITY,
        'invalid_purchase',
        `purchaseToken is not a purchase of ${PREMIUM_PRODUCT_ID}`,
      );
    }
    if (
      purchase.obfuscatedAccountId !== null &&
      purchase.obfuscatedAccountId !== getObfuscatedAccountId(userId)
    ) {
      throw new ForeignPurchaseException();
    }
    await this.entitlementsService.applyPurchase(userId, purchase);
    return this.getSubscription(userId);
  }

  private async findPurchase(
    purchaseToken: string,
  ): Promise<PlayPurchase | null> {
    try {
      return await this.playClient.findPurchase(purchaseToken);
    } catch (error) {
      this.logger.error(`purchase verification failed: ${String(error)}`);
      throw new ApiException(
        HttpStatus.BAD_GATEWAY,
        'play_unavailable',
        'the Google Play Developer API did not return the purchase',
      );
    }
  }

  private assertConfigured(): void {
    if (!this.playClient.isConfigured) {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'billing_unavailable',
        'PLAY_SERVICE_ACCOUNT_FILE is not set',
      );
    }
  }
}
