import {
  HttpStatus,
  Inject,
  Injectable,
  Logger,
  type OnModuleInit,
} from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { ApiException } from '../http/apiException.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { BillingRepository, type PurchaseKey } from './billing.repository.ts';
import {
  PLAY_CLIENT,
  type PlayClient,
  type PlayPurchase,
} from './playClient.ts';
import {
  getNextCheckAt,
  getReplacedToken,
  needsAcknowledgement,
  RECHECK_INTERVAL_MIN,
} from './purchaseRules.ts';

const MAX_CHECKS_PER_RUN = 500;

export class ForeignPurchaseException extends ApiException {
  constructor() {
    super(
      HttpStatus.CONFLICT,
      'purchase_of_other_account',
      'purchaseToken is bound to another account',
    );
  }
}

/** Keeps each user's `premium_until` equal to what Google Play reports. */
@Injectable()
export class EntitlementsService implements OnModuleInit {
  private readonly logger = new Logger(EntitlementsService.name);

  constructor(
    @Inject(PLAY_CLIENT) private readonly playClient: PlayClient,
    private readonly billingRepository: BillingRepository,
    private readonly usersRepository: UsersRepository,
    private readonly jobsService: JobsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerJob({
      name: 'recheck_purchases',
      intervalMin: 1,
      run: () => this.recheckDuePurchases(),
    });
  }

  /** Stores the purchase before acknowledging it, so that an acknowledged purchase is never lost. */
  async applyPurchase(userId: string, purchase: PlayPurchase): Promise<void> {
    await this.database.runInTransaction(() =>
      this.storePurchase(userId, purchase),
    );
    if (needsAcknowledgement(purchase)) {
      try {
        await this.playClient.acknowledgePurchase(purchase);
      } catch (error) {
        this.logger.error(
          `acknowledgement failed, retrying in ${RECHECK_INTERVAL_MIN} min: ${String(error)}`,
        );
      }
    }
  }

  private async storePurchase(
    userId: string,
    purchase: PlayPurchase,
  ): Promise<void> {
    const now = this.clock.getNow();
    const replacedPurchaseToken = getReplacedToken(purchase);
    const nextCheckAt = getNextCheckAt(purchase, now);
    await this.usersRepository.lockUser(userId);
    const isStored = await this.billingRepository.upsertPurchase(
      { ...purchase, userId, replacedPurchaseToken, nextCheckAt },
      now,
    );
    if (!isStored) {
      throw new ForeignPurchaseException();
    }
    await this.billingRepository.updateEntitlement(userId);

    const previousOwnerId =
      replacedPurchaseToken &&
      (await this.billingRepository.findOwnerId(replacedPurchaseToken));
    if (previousOwnerId && previousOwnerId !== userId) {
      await this.billingRepository.updateEntitlement(previousOwnerId);
    }
  }

  private async recheckDuePurchases(): Promise<void> {
    const now = this.clock.getNow();
    const duePurchases = await this.billingRepository.claimDuePurchases(
      now,
      addMinutes(now, RECHECK_INTERVAL_MIN),
      MAX_CHECKS_PER_RUN,
    );
    for (const purchaseKey of duePurchases) {
      try {
        await this.recheckPurchase(purchaseKey);
      } catch (error) {
        this.logger.error(`purchase check failed: ${String(error)}`);
      }
    }
  }

  private async recheckPurchase({
    purchaseToken,
    userId,
  }: PurchaseKey): Promise<void> {
    const purchase = await this.playClient.findPurchase(purchaseToken);
    if (purchase) {
      await this.applyPurchase(userId, purchase);
    } else {
      // A wrong ANDROID_PACKAGE makes every token unknown, which must not end a paid period.
      await this.billingRepository.expireLapsedPurchase(
        purchaseToken,
        this.clock.getNow(),
      );
    }
  }
}
