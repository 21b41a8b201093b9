import { type DynamicModule, Module } from '@nestjs/common';
import { AccountModule } from './account/account.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BillingModule } from './billing/billing.module.ts';
import { PLAY_CLIENT } from './billing/playClient.ts';
import { Clock } from './clock/clock.ts';
import { CoachModule } from './coach/coach.module.ts';
import { COACH_MODEL } from './coach/coachModel.ts';
import { CONFIG } from './config/config.ts';
import { Database, SERVER_TIMEOUTS } from './database/database.ts';
import type { ServerDependencies } from './dependencies.ts';
import { FoodsModule } from './foods/foods.module.ts';
import { GroupsModule } from './groups/groups.module.ts';
import { HealthModule } from './health/health.module.ts';
import { PASSKEY_WEB_ORIGINS } from './passkeys/passkeyOrigins.ts';
import { PasskeysModule } from './passkeys/passkeys.module.ts';
import { RequestRateModule } from './rateLimits/requestRate.module.ts';
import { MEAL_RECOGNIZER } from './scans/mealRecognizer.ts';
import { ScansModule } from './scans/scans.module.ts';
import { SyncModule } from './sync/sync.module.ts';

@Module({
  imports: [
    AccountModule,
    AuthModule,
    BillingModule,
    CoachModule,
    FoodsModule,
    GroupsModule,
    HealthModule,
    PasskeysModule,
    RequestRateModule,
    ScansModule,
    SyncModule,
  ],
})
export class AppModule {
  static register(dependencies: ServerDependencies): DynamicModule {
    const providers = [
      { provide: CONFIG, useValue: dependencies.config },
      { provide: Clock, useValue: dependencies.clock },
      {
        provide: Database,
        useValue: new Database(dependencies.config.DATABASE_URL, {
          ...SERVER_TIMEOUTS,
          max: dependencies.config.DATABASE_POOL_SIZE,
        }),
      },
      { provide: MEAL_RECOGNIZER, useValue: dependencies.mealRecognizer },
      { provide: COACH_MODEL, useValue: dependencies.coachModel },
      { provide: PLAY_CLIENT, useValue: dependencies.playClient },
      {
        provide: PASSKEY_WEB_ORIGINS,
        useValue: dependencies.passkeyWebOrigins,
      },
    ];
    return { module: AppModule, global: true, providers, exports: providers };
  }
}
