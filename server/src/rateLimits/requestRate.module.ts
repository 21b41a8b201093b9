import { Module } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { CONFIG, type Config } from '../config/config.ts';
import { RequestRateGuard } from './requestRate.guard.ts';

/** The general limit. Each instance counts in its own memory, so it costs no query. */
@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [CONFIG],
      useFactory: ({ REQUESTS_PER_MINUTE: limit }: Config) => ({
        throttlers: [{ limit, ttl: minutes(1) }],
        errorMessage: `this route is limited to ${limit} requests a minute`,
      }),
    }),
  ],
  providers: [RequestRateGuard],
})
export class RequestRateModule {}
