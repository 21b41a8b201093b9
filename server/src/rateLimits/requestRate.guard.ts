import { Injectable } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { AuthenticatedRequest } from '../auth/auth.decorators.ts';

/** Counts each route's requests per user, or per client address on a public route. */
@Injectable()
export class RequestRateGuard extends ThrottlerGuard {
  protected override async getTracker(
    request: Partial<AuthenticatedRequest>,
  ): Promise<string> {
    return request.userId ?? super.getTracker(request);
  }
}
